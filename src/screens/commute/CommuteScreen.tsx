// The Commute Scan: every saved commute, with what lies along its route.

import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import Plus from 'lucide-react-native/icons/plus';
import uniq from 'lodash-es/uniq';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardBoundary } from '../../components/CardBoundary';
import { FeedStatusNotes } from '../../components/FeedStatusNotes';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ProgressiveChildren } from '../../components/ProgressiveChildren';
import { RefreshButton } from '../../components/RefreshButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDisruptions } from '../../context/DisruptionsContext';
import { useNow } from '../../context/NowContext';
import { joinDetails } from '../../domain/text';
import { formatInstant } from '../../domain/time/formatTime';
import { getOldestFetchTime } from '../../helpers/feedStatus';
import {
  useLocatedCommutes,
  useScanCandidates,
} from '../../hooks/useCommuteScan';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefresh } from '../../hooks/useRefresh';
import { EmergencyPlanNotice } from '../transit/EmergencyPlanNotice';
import { CommuteCard } from './CommuteCard';
import { NoCommutes } from './NoCommutes';
import { useIsNarrow } from './useIsNarrow';

export function CommuteScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const refresh = useRefresh();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrow();
  const isCompact = useIsCompact() || isNarrow;
  const commutes = useLocatedCommutes();
  const { feedsByMode } = useDisruptions();
  const candidates = useScanCandidates();
  const feeds = uniq(
    commutes.flatMap(({ commute }) => feedsByMode[commute.mode])
  );
  const updatedAt = getOldestFetchTime(feeds);
  const hasCommutes = commutes.length > 0;
  const addCommute = (): void => navigation.navigate('CommuteForm');
  // In a compact layout it follows the commutes, which it would push off the screen.
  const plannerCard = (
    <Card>
      <ListRow
        leading={<IconTile icon={BusFront} tone="accent" />}
        title="Plan a trip"
        subtitle="Step by step, by transit"
        hasChevron
        onPress={() => navigation.navigate('TripPlanner')}
      />
    </Card>
  );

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
              {!isCompact && (
                <IconButton
                  icon={Plus}
                  label="Add a commute"
                  onPress={addCommute}
                />
              )}
            </>
          )
        }
      />
      <OfflineBanner updatedAt={updatedAt} />
      {isOnline && <FeedStatusNotes feeds={feeds} isInline />}
      {commutes.some(({ commute }) => commute.mode === 'transit') && (
        <EmergencyPlanNotice />
      )}
      {!hasCommutes && <NoCommutes onAdd={addCommute} />}
      {!isCompact && plannerCard}
      <ProgressiveChildren initialCount={1}>
        {commutes.map(({ commute, ...ends }) => (
          <CardBoundary key={commute.id} subject={commute.label}>
            <CommuteCard commute={commute} {...ends} candidates={candidates} />
          </CardBoundary>
        ))}
      </ProgressiveChildren>
      {hasCommutes && isCompact && (
        <Button
          kind="secondary"
          icon={Plus}
          label="Add a commute"
          onPress={addCommute}
        />
      )}
      {isCompact && plannerCard}
      {hasCommutes && (
        <AppText variant="caption" tone="muted" isCentered>
          Routes are estimates. Always follow posted signs and officials on the
          ground.
        </AppText>
      )}
    </Screen>
  );
}
