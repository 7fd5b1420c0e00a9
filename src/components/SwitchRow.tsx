// A row whose trailing control is a switch.

import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { WHITE } from '../theme/theme';
import { ListRow } from './ListRow';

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
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          disabled={isDisabled}
          aria-disabled={isDisabled}
          onValueChange={onChange}
          thumbColor={WHITE}
          trackColor={{ true: tones.clear.fill, false: tones.neutral.fill }}
        />
      }
    />
  );
}
