// The device's position, held in memory only. Rendering never waits for it.

import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '../context/DependenciesContext';
import { useSession } from '../context/SessionContext';
import type { AppDependencies, LocationFix } from '../services/appDependencies';
import { isWithinCity } from '../services/cityDatabase/cityBoundary';
import { POSITION_QUERY_KEY } from '../services/session/queryKeys';
import { usePreferences, useUpdatePreferences } from './useUserData';

export type DevicePosition =
  | { status: 'located'; fix: LocationFix }
  | {
      status: 'off' | 'locating' | 'denied' | 'unavailable' | 'outside_city';
      fix: null;
    };

const OFF: DevicePosition = { status: 'off', fix: null };
const LOCATING: DevicePosition = { status: 'locating', fix: null };
const UNAVAILABLE: DevicePosition = { status: 'unavailable', fix: null };

async function readDevicePosition({
  cityDatabase,
  locationProvider,
}: AppDependencies): Promise<DevicePosition> {
  const result = await locationProvider.getCurrentPosition();
  if (result.status !== 'located') {
    return { status: result.status, fix: null };
  }
  return (await isWithinCity(cityDatabase, result.fix))
    ? result
    : { status: 'outside_city', fix: null };
}

export function useDevicePosition(): DevicePosition {
  const dependencies = useDependencies();
  const { locationOn } = usePreferences();
  const { data, isError } = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => readDevicePosition(dependencies),
    enabled: locationOn,
    refetchOnWindowFocus: 'always',
  });
  if (!locationOn) {
    return OFF;
  }
  return isError ? UNAVAILABLE : (data ?? LOCATING);
}

/** Returns a function that opts in to location; it resolves to the grant. */
export function useEnableLocation(): () => Promise<boolean> {
  const { locationProvider } = useDependencies();
  const { queryClient } = useSession();
  const updatePreferences = useUpdatePreferences();

  return async () => {
    const permission = await locationProvider.requestPermission();
    // Opting in survives a refusal, so a later grant in system settings works.
    await updatePreferences({ locationOn: true });
    queryClient.invalidateQueries({ queryKey: POSITION_QUERY_KEY });
    return permission === 'granted';
  };
}
