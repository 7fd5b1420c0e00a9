// A photo at 16:9. An illustration stands in until it loads, and if it cannot.

import { type ReactElement, useDeferredValue, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { isHttpsUrl } from '../domain/text';
import { useIsOnline } from '../hooks/useIsOnline';
import { PHOTO_ASPECT_RATIO } from '../theme/illustrationColors';
import {
  Illustration,
  type IllustrationKind,
} from './illustrations/Illustration';

export interface PhotoSource {
  url: string | null;
  kind: IllustrationKind;
  /** The item's index in its list, so that neighbouring drawings differ. */
  variant: number;
}

export function Photo({ url, kind, variant }: PhotoSource): ReactElement {
  const backgroundColor = useTheme().tones.neutral.tint;
  // An illustration has about 50 elements, so it follows the first frame.
  const isPastFirstFrame = useDeferredValue(true, false);
  const isOnline = useIsOnline();
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const isLoaded = url !== null && url === loadedUrl;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }]}>
      {!isLoaded && isPastFirstFrame && (
        <Illustration kind={kind} variant={variant} />
      )}
      {url !== null && isHttpsUrl(url) && (isOnline || isLoaded) && (
        <Image
          source={{ uri: url }}
          resizeMode="cover"
          onLoad={() => setLoadedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: PHOTO_ASPECT_RATIO, overflow: 'hidden' },
});
