// A traffic camera's latest frame, with its fetch time and the provincial credit.

import CameraOff from 'lucide-react-native/icons/camera-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useDependencies } from '../context/DependenciesContext';
import { useNow } from '../context/NowContext';
import { useTheme } from '../context/ThemeContext';
import { buildFrameUrl, type Camera } from '../domain/highways/camera';
import { formatInstant } from '../domain/time/formatTime';
import { useIsOnline } from '../hooks/useIsOnline';
import { PHOTO_ASPECT_RATIO } from '../theme/illustrationColors';
import { radii, spacing } from '../theme/theme';
import { AppText } from './AppText';
import { Attribution } from './Attribution';
import { IconButton } from './IconButton';

interface Props {
  camera: Camera;
}

type FrameStatus = 'loading' | 'loaded' | 'failed';

const PROBLEMS = {
  failed: {
    Icon: CameraOff,
    title: "Couldn't load the picture",
    detail: 'The camera may be down. Try again.',
  },
  offline: {
    Icon: WifiOff,
    title: 'Needs connection',
    detail: "The picture loads when you're online.",
  },
};

interface FrameProps extends Props {
  isOnline: boolean;
  onReload(): void;
}

/** One request for a frame. Mounting it again sends another. */
function CameraFrame({ camera, isOnline, onReload }: FrameProps): ReactElement {
  const { clock } = useDependencies();
  const now = useNow();
  const { neutral } = useTheme().tones;
  const [requestedAt] = useState(() => clock.now());
  const [status, setStatus] = useState<FrameStatus>('loading');

  const failure = status === 'failed' ? PROBLEMS.failed : null;
  const problem = isOnline ? failure : PROBLEMS.offline;
  const isLoading = !problem && status === 'loading';
  const caption = isLoading
    ? { title: 'Loading…', detail: 'Getting the latest picture.' }
    : {
        title: `Fetched ${formatInstant(requestedAt, now)}`,
        detail: 'The picture itself may be older.',
      };
  const { title, detail } = problem ?? caption;

  return (
    <>
      <View style={[styles.frame, { backgroundColor: neutral.tint }]}>
        {problem ? (
          <problem.Icon size={36} color={neutral.text} />
        ) : (
          <Image
            accessible
            role="img"
            aria-label={`Camera picture of ${camera.name}`}
            source={{ uri: buildFrameUrl(camera.imageUrl, requestedAt) }}
            resizeMode="contain"
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        )}
        {isLoading && <ActivityIndicator aria-hidden color={neutral.text} />}
      </View>
      <View style={styles.footer}>
        <View aria-live="polite" style={styles.caption}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="secondary" tone="muted">
            {detail}
          </AppText>
        </View>
        {isOnline && (
          <IconButton
            icon={RefreshCw}
            label="Reload picture"
            onPress={onReload}
          />
        )}
      </View>
    </>
  );
}

export function CameraImage({ camera }: Props): ReactElement {
  const isOnline = useIsOnline();
  const [reloadCount, setReloadCount] = useState(0);
  return (
    <View style={styles.container}>
      <CameraFrame
        key={`${camera.id} ${isOnline} ${reloadCount}`}
        camera={camera}
        isOnline={isOnline}
        onReload={() => setReloadCount(reloadCount + 1)}
      />
      <Attribution providerId="province" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  frame: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xs,
  },
  caption: { flex: 1, gap: 2 },
});
