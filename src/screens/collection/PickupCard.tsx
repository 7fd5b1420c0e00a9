// The next pickup card on Today.

import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { FeedContent } from '../../components/FeedContent';
import { FeedStatusNote } from '../../components/FeedStatusNote';
import { IconLine } from '../../components/IconLine';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useCollection } from '../../context/CollectionContext';
import { useNow } from '../../context/NowContext';
import {
  describeMove,
  formatStreams,
} from '../../domain/collection/describePickup';
import { preventBreakBeforeNumbers } from '../../domain/text';
import { formatCountdown, formatLongDate } from '../../domain/time/formatTime';
import { spacing } from '../../theme/theme';
import { STREAM_STYLES } from './streamStyles';
import { useCollectionPrompt } from './useCollectionPrompt';

export function PickupCard(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const prompt = useCollectionPrompt();
  const { calendarFeed, daysFeed, pickups, reminders } = useCollection();
  const [pickup] = pickups;
  const moveReason = pickup && describeMove(pickup);
  const openCollection = (): void =>
    navigation.navigate('Tabs', { screen: 'Collection' });

  if (prompt) {
    return (
      <Card>
        <ListRow
          leading={<IconTile icon={prompt.icon} tone="accent" />}
          title={prompt.title}
          subtitle={prompt.message}
          hasChevron
          onPress={prompt.action.onPress}
        />
      </Card>
    );
  }
  return (
    <Card>
      <FeedContent feed={daysFeed}>
        {pickup ? (
          <ListRow
            leading={
              <IconTile
                {...STREAM_STYLES[pickup.streams.at(-1) ?? 'garbage']}
              />
            }
            title={formatStreams(pickup.streams)}
            subtitle={preventBreakBeforeNumbers(formatLongDate(pickup.date))}
            value={formatCountdown(pickup.date, now)}
            onPress={openCollection}
          />
        ) : (
          <ListRow
            leading={<IconTile icon={CalendarX} />}
            title="Garbage and recycling"
            subtitle="No cart schedule found for your home"
            hasChevron
            onPress={openCollection}
          />
        )}
        {moveReason ? (
          <IconLine
            icon={CalendarClock}
            tone="caution"
            text={moveReason}
            style={styles.note}
          />
        ) : null}
        {reminders.hasFailed && (
          <IconLine
            icon={BellOff}
            tone="disrupted"
            text="Couldn't update your reminders"
            style={styles.note}
          />
        )}
      </FeedContent>
      {calendarFeed.status !== daysFeed.status && (
        <FeedStatusNote feed={calendarFeed} hasLabel />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
