// The floating card with the trip's origin and destination, and a back button.

import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import type { NamedPoint } from '../../domain/places/place';
import type { TripEnds } from '../../domain/transit/itinerary';
import { useIsCompact } from '../../hooks/useIsCompact';
import { FLOATING_SHADOW, spacing } from '../../theme/theme';

const END_STYLES = {
  origin: {
    icon: CircleDot,
    tone: 'accent',
    name: 'From',
    hint: 'Where from?',
  },
  destination: {
    icon: MapPin,
    tone: 'disrupted',
    name: 'To',
    hint: 'Where to?',
  },
} as const;

interface EndProps {
  end: keyof TripEnds;
  point: NamedPoint | null;
}

function EndButton({ end, point }: EndProps): ReactElement {
  const navigation = useNavigation();
  const { tones } = useTheme();
  const lineCount = useIsCompact() ? 2 : 1;
  const { icon: Icon, tone, name, hint } = END_STYLES[end];
  return (
    <Touchable
      aria-label={point ? `${name}: ${point.label}` : hint}
      onPress={() => navigation.navigate('TripEnd', { end })}
      style={styles.end}
    >
      <Icon size={18} color={tones[tone].text} />
      <AppText
        variant="rowTitle"
        tone={point ? undefined : 'muted'}
        numberOfLines={lineCount}
        maxFontSizeMultiplier={1.4}
        style={styles.fill}
      >
        {point?.label ?? hint}
      </AppText>
    </Touchable>
  );
}

interface Props {
  origin: NamedPoint | null;
  destination: NamedPoint | null;
  onSwap(): void;
}

export function TripEndsCard({
  origin,
  destination,
  onSwap,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label="Back"
        kind="floating"
        onPress={navigation.goBack}
      />
      <Card style={styles.card}>
        <View style={styles.fill}>
          <EndButton end="origin" point={origin} />
          <View style={[styles.divider, { backgroundColor: colors.border }]} />
          <EndButton end="destination" point={destination} />
        </View>
        <IconButton
          icon={ArrowUpDown}
          label="Swap start and destination"
          kind="plain"
          onPress={onSwap}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    boxShadow: FLOATING_SHADOW,
  },
  fill: { flex: 1 },
  end: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  divider: { height: 1 },
});
