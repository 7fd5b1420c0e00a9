// The button equivalent of a long press: picks the point at the map's centre.

import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useTheme } from '../../context/ThemeContext';
import { spacing, WHITE } from '../../theme/theme';
import { LOGO_CLEARANCE } from './logoClearance';

const PIN_SIZE = 44;

interface Props {
  onConfirm(): void;
  onCancel(): void;
}

export function PointPicker({ onConfirm, onCancel }: Props): ReactElement {
  const { tones } = useTheme();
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
        <AppText variant="rowTitle" aria-live="polite">
          Move the map to put the pin on your place
        </AppText>
        <View style={styles.actions}>
          <Button kind="secondary" label="Cancel" onPress={onCancel} />
          <View style={styles.primaryAction}>
            <Button label="Use this spot" onPress={onConfirm} />
          </View>
        </View>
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  primaryAction: { flexGrow: 1 },
});
