// Parking bans in detail: the home's shift, all shifts, and each kind of ban.

import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { Attribution } from '../../components/Attribution';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { LinkButton } from '../../components/LinkButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useNow } from '../../context/NowContext';
import { formatTiming } from '../../domain/disruptions/formatDisruption';
import { isInEffect } from '../../domain/disruptions/relevance';
import {
  BAN_DESCRIPTIONS,
  type BanKind,
  isSuspended,
  type ParkingBan,
} from '../../domain/parking/parkingBan';
import { getOldestFetchTime } from '../../helpers/feedStatus';
import { useParking } from '../../hooks/useParking';
import { useRefresh } from '../../hooks/useRefresh';
import { useHomePlace } from '../../hooks/useUserData';
import { BanSummary } from './BanSummary';
import { ShiftList } from './ShiftList';

const CITY_SNOW_URL = 'https://www.winnipeg.ca/snow';
const EXPLAINED_KINDS: BanKind[] = ['residential', 'extended', 'annual'];

function describeKindStatus(
  kind: BanKind,
  bans: ParkingBan[],
  now: number
): string | undefined {
  const ban = bans.find(({ banKind }) => banKind === kind);
  if (!ban) {
    return undefined;
  }
  if (isSuspended(ban, bans, now)) {
    return 'Suspended';
  }
  return isInEffect(ban, now) ? 'In effect' : formatTiming(ban, now);
}

export function ParkingScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const home = useHomePlace();
  const parking = useParking();

  return (
    <Screen refresh={useRefresh()}>
      <OfflineBanner
        updatedAt={getOldestFetchTime([parking.bansFeed, parking.shiftsFeed])}
      />
      <Card>
        <BanSummary parking={parking} isBelowOfflineBanner />
      </Card>
      {!home?.civicAddress && (
        <Card>
          <ListRow
            leading={<IconTile icon={House} tone="accent" />}
            title={home ? 'Confirm your address' : 'Set your home'}
            subtitle="See your snow zone and its shift"
            hasChevron
            onPress={() =>
              home
                ? navigation.navigate('PlaceForm', { placeId: home.id })
                : navigation.navigate('AddPlace', { isHome: true })
            }
          />
        </Card>
      )}
      <Notice
        icon={BellOff}
        text="Pegwise doesn't send ban notifications, and the City's list can lag by a day. Posted signs always apply."
      />

      {parking.shifts.length > 0 && (
        <Section title="Plowing shifts">
          <ShiftList
            shifts={parking.shifts}
            homeShift={parking.homeZone.shift}
          />
        </Section>
      )}

      <Section title="What each ban means">
        <Card>
          <RowGroup>
            {EXPLAINED_KINDS.map(kind => (
              <ListRow
                key={kind}
                title={BAN_DESCRIPTIONS[kind].title}
                tag={describeKindStatus(kind, parking.bans, now)}
                subtitle={BAN_DESCRIPTIONS[kind].description}
              />
            ))}
          </RowGroup>
        </Card>
      </Section>
      <LinkButton label="Check the City's site" url={CITY_SNOW_URL} />
      <Attribution providerId="city" />
    </Screen>
  );
}
