// An icon on a tinted square: the leading element of most rows.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ToneName } from '../theme/theme';

export const TILE_SIZE = 40;

interface Props {
  icon: LucideIcon;
  tone?: ToneName;
  size?: number;
}

export function IconTile({
  icon: Icon,
  tone = 'neutral',
  size = TILE_SIZE,
}: Props): ReactElement {
  const { text, tint } = useTheme().tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: tint,
        },
      ]}
    >
      <Icon size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
