// A highway's number on a route shield.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/theme';

const SIZE = 36;

interface Props {
  highway: string;
}

export function HighwayShield({ highway }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.shield, { borderColor: colors.secondaryText }]}>
      <AppText variant="badge" aria-label={`Highway ${highway}`}>
        {highway}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  shield: {
    minWidth: SIZE,
    height: SIZE,
    // Lines the text up with the rows that start with a 40-point tile.
    marginHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderTopLeftRadius: radii.sm,
    borderTopRightRadius: radii.sm,
    borderBottomLeftRadius: SIZE / 2,
    borderBottomRightRadius: SIZE / 2,
  },
});
