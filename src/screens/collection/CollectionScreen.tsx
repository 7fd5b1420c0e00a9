// The Collection tab: the home's next pickups, and their reminder.

import type { ReactElement } from 'react';
import { Attribution } from '../../components/Attribution';
import { Card } from '../../components/Card';
import { FeedStatusNotes } from '../../components/FeedStatusNotes';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ProgressiveChildren } from '../../components/ProgressiveChildren';
import { RefreshButton } from '../../components/RefreshButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { useCollection } from '../../context/CollectionContext';
import { formatZone } from '../../domain/collection/describePickup';
import { joinDetails } from '../../domain/text';
import { getOldestFetchTime } from '../../helpers/feedStatus';
import { useRefresh } from '../../hooks/useRefresh';
import { CollectionPlaceholder } from './CollectionPlaceholder';
import { ComingPickups } from './ComingPickups';
import { MoveNotice } from './MoveNotice';
import { PickupHero } from './PickupHero';
import { ReminderCard } from './ReminderCard';
import { StreamList } from './StreamList';

const COMING_PICKUP_COUNT = 4;

export function CollectionScreen(): ReactElement {
  const refresh = useRefresh();
  const { calendarFeed, daysFeed, home, pickups, schedule } = useCollection();
  const feeds = [daysFeed, calendarFeed];
  const [nextPickup, ...laterPickups] = pickups;
  const overline = home
    ? joinDetails(
        home.label,
        schedule ? formatZone(schedule.days) : home.address
      )
    : 'Garbage, recycling and yard waste';

  return (
    <Screen isTab refresh={refresh}>
      <ScreenHeader
        overline={overline}
        title="Collection"
        actions={home?.civicAddress && <RefreshButton refresh={refresh} />}
      />
      <OfflineBanner updatedAt={getOldestFetchTime(feeds)} />
      {schedule && nextPickup ? (
        <ProgressiveChildren initialCount={3}>
          <PickupHero pickup={nextPickup} />
          <MoveNotice pickup={nextPickup} />
          <Card>
            <StreamList
              schedule={schedule}
              pickups={pickups}
              isCalendarLoading={calendarFeed.status === 'loading'}
            />
            <FeedStatusNotes feeds={feeds} />
          </Card>
          <Section title="Reminder">
            <ReminderCard title="The night before" />
          </Section>
          <ComingPickups pickups={laterPickups.slice(0, COMING_PICKUP_COUNT)} />
          <Attribution providerId="city" />
        </ProgressiveChildren>
      ) : (
        <CollectionPlaceholder onRetry={refresh.refresh} />
      )}
    </Screen>
  );
}
