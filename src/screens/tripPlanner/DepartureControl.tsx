// Shows the departure time, and opens the sheet that changes it.

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../context/NowContext';
import { useTheme } from '../../context/ThemeContext';
import { formatInstant } from '../../domain/time/formatTime';
import { radii, spacing } from '../../theme/theme';
import { DepartureSheet } from './DepartureSheet';

interface Props {
  /** Epoch milliseconds, or null to leave now. */
  departAt: number | null;
  onChange(departAt: number | null): void;
}

export function DepartureControl({ departAt, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const label = departAt === null ? 'Leave now' : formatInstant(departAt, now);

  return (
    <>
      <Touchable
        aria-label={`Departure time: ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={[styles.pill, { borderColor: colors.border }]}>
          <Clock size={16} color={colors.text} />
          <AppText variant="label" maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
          <ChevronDown size={16} color={colors.text} />
        </View>
      </Touchable>
      {isOpen && (
        <DepartureSheet
          initialDepartAt={departAt ?? now}
          onClose={() => setIsOpen(false)}
          onChoose={chosenDepartAt => {
            setIsOpen(false);
            onChange(chosenDepartAt);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radii.full,
  },
});
