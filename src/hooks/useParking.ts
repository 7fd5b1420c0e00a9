// The current parking bans, and the home's snow zone and shift.

import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { useNow } from '../context/NowContext';
import type { HomeZone } from '../domain/parking/describeBan';
import { listCurrentBans, type ParkingBan } from '../domain/parking/parkingBan';
import {
  findZoneShift,
  groupShifts,
  type PlowShift,
} from '../domain/parking/plowShift';
import { findPlowZone } from '../services/cityDatabase/plowZones';
import { parkingBansFeed } from '../services/feeds/city/parkingBansFeed';
import { plowShiftsFeed } from '../services/feeds/city/plowShiftsFeed';
import { type FeedState, useFeed } from './useFeed';
import { useHomePlace } from './useUserData';

export interface Parking {
  bansFeed: FeedState<ParkingBan>;
  shiftsFeed: FeedState;
  /** In effect or within 7 days, the most pressing first. */
  bans: ParkingBan[];
  /** The shifts of the current residential ban, if there is one. */
  shifts: PlowShift[];
  homeZone: HomeZone;
}

function useHomePlowZone(): string | null {
  const { cityDatabase } = useDependencies();
  const home = useHomePlace();
  // A street or a neighbourhood can span several zones.
  const point = home?.civicAddress ? { lat: home.lat, lon: home.lon } : null;
  const { data } = useQuery({
    queryKey: ['plowZone', point],
    queryFn: async () => point && findPlowZone(cityDatabase, point),
  });
  return data ?? null;
}

export function useParking(): Parking {
  const now = useNow();
  const bansFeed = useFeed(parkingBansFeed);
  const shiftsFeed = useFeed(plowShiftsFeed);
  const zone = useHomePlowZone();

  return useMemo(() => {
    const bans = listCurrentBans(bansFeed.records, now);
    const residentialBan = bans.find(ban => ban.banKind === 'residential');
    const shifts = residentialBan
      ? groupShifts(shiftsFeed.records, residentialBan.banId)
      : [];
    const homeZone = { zone, shift: findZoneShift(shifts, zone, now) };
    return { bansFeed, shiftsFeed, bans, shifts, homeZone };
  }, [bansFeed, now, shiftsFeed, zone]);
}
