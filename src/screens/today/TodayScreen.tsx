// The daily briefing: the City Signal, then one card for each subject.

import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardBoundary } from '../../components/CardBoundary';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PositionNotice } from '../../components/PositionNotice';
import { RefreshButton } from '../../components/RefreshButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { DISCLAIMER } from '../../config/legalText';
import { useNow } from '../../context/NowContext';
import { joinDetails } from '../../domain/text';
import { formatInstant, formatLongDate } from '../../domain/time/formatTime';
import { toCalendarDate } from '../../domain/time/winnipegTime';
import { getOldestFetchTime } from '../../helpers/feedStatus';
import { useRefresh } from '../../hooks/useRefresh';
import { useSignal } from '../../hooks/useSignal';
import { useWinnipegTimeNote } from '../../hooks/useWinnipegTimeNote';
import { spacing } from '../../theme/theme';
import { PickupCard } from '../collection/PickupCard';
import { EventsCard } from '../events/EventsCard';
import { KidsActivitiesCard } from '../events/KidsActivitiesCard';
import { HighwaysCard } from '../highways/HighwaysCard';
import { PoliceNewsCard } from '../news/PoliceNewsCard';
import { ParkingCard } from '../parking/ParkingCard';
import { SignalCard } from '../signal/SignalCard';
import { TransitCard } from '../transit/TransitCard';
import { WeatherSection } from '../weather/WeatherSection';
import { NearbyCard } from './NearbyCard';

// Constant elements, so that a change of the signal does not render them again.
const LOWER_CARDS = [
  { subject: 'transit', Card: TransitCard },
  { subject: 'parking bans', Card: ParkingCard },
  { subject: 'your next pickup', Card: PickupCard },
  { subject: 'events', Card: EventsCard },
  { subject: 'kids activities', Card: KidsActivitiesCard },
  { subject: 'police news', Card: PoliceNewsCard },
  { subject: 'highways', Card: HighwaysCard },
].map(({ subject, Card }) => (
  <CardBoundary key={subject} subject={subject}>
    <Card />
  </CardBoundary>
));

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const refresh = useRefresh();
  const { result, feeds } = useSignal();
  const timeNote = useWinnipegTimeNote();
  const updatedAt = getOldestFetchTime(feeds);
  const ageText =
    updatedAt === null
      ? 'Not updated yet'
      : `Updated ${formatInstant(updatedAt, now)}`;

  return (
    <Screen isTab refresh={refresh} initialChildCount={6}>
      <ScreenHeader
        overline={joinDetails(
          formatLongDate(toCalendarDate(now)),
          ageText,
          timeNote
        )}
        title="Today"
        actions={
          <>
            <RefreshButton refresh={refresh} />
            <IconButton
              icon={Bookmark}
              label="Places"
              onPress={() => navigation.navigate('Places')}
            />
            <IconButton
              icon={Settings}
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
      <OfflineBanner updatedAt={updatedAt} />
      <PositionNotice />
      <CardBoundary subject="the City Signal">
        <SignalCard result={result} ageText={ageText} />
      </CardBoundary>
      <CardBoundary subject="the weather">
        <WeatherSection />
      </CardBoundary>
      <CardBoundary subject="nearby disruptions">
        <NearbyCard scoringFeeds={feeds} />
      </CardBoundary>
      {LOWER_CARDS}
      <AppText variant="caption" tone="muted" style={styles.disclaimer}>
        {DISCLAIMER}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  disclaimer: { paddingHorizontal: spacing.xs },
});
