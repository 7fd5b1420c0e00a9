// A weather alert's official heading on its official colour.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { WeatherAlert } from '../../domain/weather/weatherAlert';
import { chooseTextColor } from '../../theme/contrast';
import { alertColors, MIN_TARGET_SIZE, spacing } from '../../theme/theme';

interface Props {
  alert: WeatherAlert;
  hasChevron?: boolean;
}

export function AlertStrip({ alert, hasChevron }: Props): ReactElement {
  const backgroundColor = alertColors[alert.color ?? 'grey'];
  const color = chooseTextColor(backgroundColor);
  return (
    <View style={[styles.strip, { backgroundColor }]}>
      <TriangleAlert size={20} color={color} />
      <AppText variant="rowTitle" style={[styles.heading, { color }]}>
        {alert.heading}
      </AppText>
      {hasChevron && <ChevronRight size={18} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  heading: { flex: 1 },
});
