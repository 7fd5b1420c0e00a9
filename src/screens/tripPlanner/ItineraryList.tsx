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
import { assessEvidence } from '../../domain/evidence';
import { formatCount } from '../../domain/text';
import { isRide, type Itinerary } from '../../domain/transit/itinerary';
import {
  countUnmatchableAdvisories,
  findItineraryWarnings,
} from '../../domain/transit/itineraryWarnings';
import { useEmergencyPlan } from '../../hooks/useEmergencyPlan';
import { useFeed } from '../../hooks/useFeed';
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
  const serviceStatus = useEmergencyPlan().feed;
  const { isChecking, missingLabels } = assessEvidence([advisories], now);
  const isUnchecked =
    missingLabels.length > 0 || advisories.status === 'failed';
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
      {hasBusTrip && isUnchecked && (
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
      {timeNote && (
        <AppText variant="secondary" tone="muted">
          Shown in {timeNote}
        </AppText>
      )}
      {itineraries.map(itinerary => (
        <ItineraryCard
          key={itinerary.id}
          itinerary={itinerary}
          warnings={findItineraryWarnings(itinerary, advisories.records)}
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
