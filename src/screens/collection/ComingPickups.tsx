// The dates after the next pickup, as a row of tiles.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { useTheme } from '../../context/ThemeContext';
import { formatStreams } from '../../domain/collection/describePickup';
import type { Pickup } from '../../domain/collection/pickups';
import {
  formatLongDate,
  formatShortMonth,
  getDayOfMonth,
} from '../../domain/time/formatTime';
import { useIsCompact } from '../../hooks/useIsCompact';
import { radii, spacing } from '../../theme/theme';
import { MoveNotice } from './MoveNotice';
import { STREAM_STYLES } from './streamStyles';

interface TileProps {
  pickup: Pickup;
}

function DateTile({
  pickup: { date, move, streams },
}: TileProps): ReactElement {
  const { colors, tones } = useTheme();
  const isCompact = useIsCompact();
  const iconSize = isCompact ? 24 : 15;
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${formatLongDate(date)}: ${formatStreams(streams)}`}
      style={[
        styles.tile,
        isCompact && styles.compactTile,
        { backgroundColor: move ? tones.caution.tint : colors.card },
      ]}
    >
      <AppText variant="overline" tone={move ? 'caution' : 'muted'}>
        {formatShortMonth(date)}
      </AppText>
      <AppText variant="section" isTabular>
        {getDayOfMonth(date)}
      </AppText>
      <View style={styles.icons}>
        {streams.map(stream => {
          const { icon: Icon, tone } = STREAM_STYLES[stream];
          return <Icon key={stream} size={iconSize} color={tones[tone].text} />;
        })}
      </View>
    </View>
  );
}

interface Props {
  pickups: Pickup[];
}

export function ComingPickups({ pickups }: Props): ReactElement {
  return (
    <Section title="Coming up">
      <View role="list" style={styles.tiles}>
        {pickups.map(pickup => (
          <DateTile key={pickup.date} pickup={pickup} />
        ))}
      </View>
      {pickups.map(pickup => (
        <MoveNotice key={pickup.date} pickup={pickup} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  compactTile: { flexBasis: '40%' },
  icons: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
});
