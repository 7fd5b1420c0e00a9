// A row that toggles its switch when pressed anywhere. The switch overlays the
// row as a sibling, and is the only control for a screen reader or keyboard.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { spacing, WHITE } from '../theme/theme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

/** With the row's gap, this clears the widest native switch. */
const RESERVED_SWITCH_WIDTH = 52;

interface Props {
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}: Props): ReactElement {
  const { tones } = useTheme();
  const row = (
    <ListRow {...rowProps} trailing={<View style={styles.spacer} />} />
  );
  return (
    <View>
      {isDisabled ? (
        row
      ) : (
        <Touchable
          role={undefined}
          accessible={false}
          tabIndex={-1}
          onPress={() => onChange(!isOn)}
        >
          {row}
        </Touchable>
      )}
      <View style={styles.overlay}>
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          disabled={isDisabled}
          aria-disabled={isDisabled}
          onValueChange={onChange}
          thumbColor={WHITE}
          trackColor={{ true: tones.clear.fill, false: tones.neutral.fill }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spacer: { width: RESERVED_SWITCH_WIDTH },
  overlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: spacing.lg,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
