// A snow zone's letter, as the leading tile of a row.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TILE_SIZE } from '../../components/IconTile';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/theme';

interface Props {
  zone: string;
}

export function ZoneTile({ zone }: Props): ReactElement {
  const backgroundColor = useTheme().tones.caution.tint;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <AppText variant="section" tone="caution">
        {zone}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    borderRadius: radii.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
