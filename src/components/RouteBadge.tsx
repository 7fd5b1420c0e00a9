// A transit route's id in the agency's colour; an unknown route is neutral.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useTransitRoutes } from '../hooks/useTransitRoutes';
import { chooseTextColor } from '../theme/contrast';
import { radii } from '../theme/theme';
import { AppText } from './AppText';
import { TILE_SIZE } from './IconTile';

interface Props {
  routeId: string;
}

export function RouteBadge({ routeId }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const route = useTransitRoutes().data?.find(({ id }) => id === routeId);
  const backgroundColor = route?.color ?? tones.neutral.tint;
  return (
    <View
      style={[styles.badge, { backgroundColor, borderColor: colors.border }]}
    >
      <AppText
        variant="badge"
        numberOfLines={1}
        style={[
          { color: chooseTextColor(backgroundColor) },
          routeId.length > 3 && styles.condensed,
        ]}
      >
        {routeId}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: TILE_SIZE,
    minHeight: 30,
    paddingHorizontal: 2,
    borderRadius: radii.sm,
    // Some agency colours are white or near black, like the card behind them.
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  condensed: { fontSize: 12, letterSpacing: -0.3 },
});
