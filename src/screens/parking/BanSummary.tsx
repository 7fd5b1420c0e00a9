// The bans that a driver must know about, the most pressing first.

import CircleParking from 'lucide-react-native/icons/circle-parking';
import type { ReactElement } from 'react';
import { FeedContent } from '../../components/FeedContent';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useNow } from '../../context/NowContext';
import { isSourceCurrent } from '../../domain/evidence';
import { selectDistinctBans } from '../../domain/parking/parkingBan';
import { joinDetails } from '../../domain/text';
import type { FeedState } from '../../hooks/useFeed';
import type { Parking } from '../../hooks/useParking';
import { BanRow } from './BanRow';

function describeNoBan(feed: FeedState, now: number): string {
  if (isSourceCurrent(feed, now)) {
    return 'No parking ban reported';
  }
  return feed.isFetching ? 'Checking for bans…' : "Can't confirm parking bans";
}

interface Props {
  parking: Parking;
  isBelowOfflineBanner?: boolean;
  onPress?(): void;
}

export function BanSummary({
  parking,
  isBelowOfflineBanner,
  onPress,
}: Props): ReactElement {
  const now = useNow();
  const { bansFeed, homeZone, shiftsFeed } = parking;
  const bans = selectDistinctBans(parking.bans, now);
  const hasResidentialBan = bans.some(ban => ban.banKind === 'residential');
  // A residential ban's own row names the zone.
  const zoneText =
    homeZone.zone && !hasResidentialBan
      ? `your snow zone is ${homeZone.zone}`
      : null;

  return (
    <FeedContent
      feed={bansFeed}
      relatedFeeds={hasResidentialBan ? [shiftsFeed] : []}
      isBelowOfflineBanner={isBelowOfflineBanner}
    >
      {bans.length === 0 && (
        <ListRow
          leading={<IconTile icon={CircleParking} />}
          title={describeNoBan(bansFeed, now)}
          subtitle={joinDetails('Always follow posted signs', zoneText)}
          onPress={onPress}
        />
      )}
      <RowGroup>
        {bans.map((ban, index) => (
          <BanRow
            key={ban.id}
            ban={ban}
            parking={parking}
            zoneText={index === 0 ? zoneText : null}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </FeedContent>
  );
}
