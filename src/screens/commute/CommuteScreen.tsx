// The Commute Scan: every saved commute, with what lies along its route.

import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import Plus from 'lucide-react-native/icons/plus';
import uniq from 'lodash-es/uniq';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardBoundary } from '../../components/CardBoundary';
import { FeedStatusNotes } from '../../components/FeedStatusNotes';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RefreshButton } from '../../components/RefreshButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDisruptions } from '../../context/DisruptionsContext';
import { useNow } from '../../context/NowContext';
import { joinDetails } from '../../domain/text';
import { formatInstant } from '../../domain/time/formatTime';
import { getOldestFetchTime } from '../../helpers/feedStatus';
import { useScanCandidates } from '../../hooks/useCommuteScan';
import { useRefresh } from '../../hooks/useRefresh';
import { useUserData } from '../../hooks/useUserData';
import { CommuteCard } from './CommuteCard';
import { NoCommutes } from './NoCommutes';

export function CommuteScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const refresh = useRefresh();
  const { commutes, places } = useUserData();
  const { feedsByMode } = useDisruptions();
  const candidates = useScanCandidates();
  const feeds = uniq(commutes.flatMap(commute => feedsByMode[commute.mode]));
  const updatedAt = getOldestFetchTime(feeds);
  const hasCommutes = commutes.length > 0;
  const addCommute = (): void => navigation.navigate('CommuteForm');

  return (
    <Screen isTab refresh={refresh}>
      <ScreenHeader
        overline={joinDetails(
          'Now and the next 12 hours',
          updatedAt !== null && `Updated ${formatInstant(updatedAt, now)}`
        )}
        title="Commute Scan"
        actions={
          hasCommutes && (
            <>
              <RefreshButton refresh={refresh} />
              <IconButton
                icon={Plus}
                label="Add a commute"
                onPress={addCommute}
              />
            </>
          )
        }
      />
      <OfflineBanner updatedAt={updatedAt} />
      <FeedStatusNotes feeds={feeds} isInline />
      {!hasCommutes && <NoCommutes onAdd={addCommute} />}
      <Card>
        <ListRow
          leading={<IconTile icon={BusFront} tone="accent" />}
          title="Plan a trip"
          subtitle="Step by step, by transit"
          hasChevron
          onPress={() => navigation.navigate('TripPlanner')}
        />
      </Card>
      {commutes.map(commute => {
        const origin = places.find(({ id }) => id === commute.originPlaceId);
        const destination = places.find(({ id }) => id === commute.destPlaceId);
        return (
          origin &&
          destination && (
            <CardBoundary key={commute.id} subject={commute.label}>
              <CommuteCard
                commute={commute}
                origin={origin}
                destination={destination}
                candidates={candidates}
              />
            </CardBoundary>
          )
        );
      })}
      {hasCommutes && (
        <AppText variant="caption" tone="muted" isCentered>
          Routes are estimates. Always follow posted signs and officials on the
          ground.
        </AppText>
      )}
    </Screen>
  );
}
