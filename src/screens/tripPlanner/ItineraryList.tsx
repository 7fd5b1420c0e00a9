// The planned options, with what could not be checked about them.

import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Attribution } from '../../components/Attribution';
import { FeedStatusNote } from '../../components/FeedStatusNote';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useNow } from '../../context/NowContext';
import { assessEvidence, isSourceCurrent } from '../../domain/evidence';
import { formatCount } from '../../domain/text';
import { isRide, type Itinerary } from '../../domain/transit/itinerary';
import {
  countUnmatchableAdvisories,
  findItineraryDelays,
  findItineraryWarnings,
  listUncheckedRouteIds,
} from '../../domain/transit/itineraryWarnings';
import { formatRouteList } from '../../domain/transit/routeTitle';
import { useEmergencyPlan } from '../../hooks/useEmergencyPlan';
import { type FeedState, useFeed } from '../../hooks/useFeed';
import { useRouteDelays } from '../../hooks/useRouteDelays';
import { useWinnipegTimeNote } from '../../hooks/useWinnipegTimeNote';
import { advisoriesFeed } from '../../services/feeds/transit/advisoriesFeed';
import { ItineraryCard } from './ItineraryCard';
import { NoticeButton } from './NoticeButton';

interface Props {
  itineraries: Itinerary[];
  selectedItinerary: Itinerary | undefined;
  destinationLabel: string;
  onSelect(itinerary: Itinerary): void;
  onLeaveNow(): void;
}

function isFeedCurrent(feed: FeedState, now: number): boolean {
  return isSourceCurrent(feed, now) && feed.status !== 'failed';
}

export function ItineraryList({
  itineraries,
  selectedItinerary,
  destinationLabel,
  onSelect,
  onLeaveNow,
}: Props): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const timeNote = useWinnipegTimeNote();
  const advisories = useFeed(advisoriesFeed);
  const { emergencyPlan, feed: serviceStatus } = useEmergencyPlan();
  const { delays, feed: delayFeed, sampledRouteIds } = useRouteDelays();
  const { isChecking } = assessEvidence([advisories], now);
  // The provider calls its estimates unreliable during an emergency plan.
  const isSampleReliable =
    delayFeed !== null && isFeedCurrent(delayFeed, now) && !emergencyPlan;
  const uncheckedRouteIds = listUncheckedRouteIds(
    itineraries,
    isSampleReliable ? sampledRouteIds : [],
    now
  );
  const unmatchableCount = countUnmatchableAdvisories(advisories.records);
  const busTrips = itineraries.filter(({ steps }) => steps.some(isRide));
  const hasBusTrip = busTrips.length > 0;

  return (
    <>
      <OfflineBanner updatedAt={null} />
      {busTrips.some(({ startAt }) => Date.parse(startAt) < now) && (
        <NoticeButton
          icon={RefreshCw}
          tone="accent"
          text="A departure time has passed. Tap for the next trips."
          onPress={onLeaveNow}
        />
      )}
      {hasBusTrip && !isFeedCurrent(advisories, now) && (
        <Notice
          icon={CircleQuestionMark}
          tone={isChecking ? 'neutral' : 'watch'}
          text={
            isChecking
              ? 'Checking for detours…'
              : "Couldn't check for detours on these routes"
          }
        />
      )}
      {hasBusTrip && unmatchableCount > 0 && (
        <NoticeButton
          icon={CircleQuestionMark}
          tone="neutral"
          text={`${formatCount(unmatchableCount, 'advisory', 'advisories')} with no stated route could affect this trip`}
          onPress={() => navigation.navigate('Transit')}
        />
      )}
      {uncheckedRouteIds.length > 0 && (
        <AppText variant="secondary" tone="muted">
          Delays not checked on {formatRouteList(uncheckedRouteIds)}
        </AppText>
      )}
      {timeNote && (
        <AppText variant="secondary" tone="muted">
          Shown in {timeNote}
        </AppText>
      )}
      {itineraries.map(itinerary => (
        <ItineraryCard
          key={itinerary.id}
          itinerary={itinerary}
          warnings={[
            ...findItineraryDelays(itinerary, delays, now),
            ...findItineraryWarnings(itinerary, advisories.records),
          ]}
          destinationLabel={destinationLabel}
          isSelected={itinerary === selectedItinerary}
          onSelect={() => onSelect(itinerary)}
        />
      ))}
      {hasBusTrip && <FeedStatusNote feed={serviceStatus} hasLabel isInline />}
      <Attribution providerId="transit" />
    </>
  );
}
