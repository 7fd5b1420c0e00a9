// The button equivalent of a long press: picks the point at the map's centre.

import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { LOGO_CLEARANCE } from '../../components/logoClearance';
import { useTheme } from '../../context/ThemeContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing, WHITE } from '../../theme/theme';

const PIN_SIZE = 44;

interface Props {
  onConfirm(): void;
  onCancel(): void;
}

export function PointPicker({ onConfirm, onCancel }: Props): ReactElement {
  const { tones } = useTheme();
  // With large text the full sentence would raise the card over the pin.
  const prompt = useIsCompact()
    ? 'Move the map'
    : 'Move the map to put the pin on your place';
  return (
    <>
      <View aria-hidden style={styles.pin}>
        <MapPin
          size={PIN_SIZE}
          color={WHITE}
          fill={tones.accent.fill}
          strokeWidth={1.5}
        />
      </View>
      <Card isPadded style={styles.card}>
        <View style={styles.header}>
          <AppText variant="rowTitle" aria-live="polite" style={styles.prompt}>
            {prompt}
          </AppText>
          <IconButton kind="plain" icon={X} label="Cancel" onPress={onCancel} />
        </View>
        <Button label="Use this spot" onPress={onConfirm} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // The pin's tip is at the centre of the map.
  pin: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    marginLeft: -PIN_SIZE / 2,
    pointerEvents: 'none',
  },
  card: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: LOGO_CLEARANCE,
    gap: spacing.md,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  prompt: { flex: 1 },
});
