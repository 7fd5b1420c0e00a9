// "Update trip": plans a transit commute again. The stored line stays until a
// new one replaces it, so a failed request loses nothing.

import { useDependencies } from '../context/DependenciesContext';
import { useSession } from '../context/SessionContext';
import { useShowToast } from '../context/ToastContext';
import type { Commute, CommuteRoute } from '../domain/commutes/commute';
import type { TripEnds } from '../domain/transit/itinerary';
import { buildTransitRoute } from '../services/commutes/commuteRoutes';
import { tripPlanFeed } from '../services/feeds/transit/tripPlanFeed';
import { replaceCommuteRoute } from '../services/storage/commuteRepository';
import { useExclusiveAction } from './useExclusiveAction';
import { useWriteUserData } from './useUserData';

interface TripUpdate {
  isUpdating: boolean;
  updateTrip(): Promise<void>;
}

export function useUpdateTrip(commute: Commute, ends: TripEnds): TripUpdate {
  const { cityDatabase } = useDependencies();
  const { feedClient, closeSignal } = useSession();
  const writeUserData = useWriteUserData();
  const showToast = useShowToast();

  async function fetchRoute(): Promise<CommuteRoute | undefined> {
    const params = { ...ends, departAt: null };
    const plan = await feedClient.fetchFeed(tripPlanFeed, params, closeSignal);
    const [itinerary] = plan.records;
    return itinerary && buildTransitRoute(cityDatabase, ends, itinerary);
  }

  const { isRunning, run } = useExclusiveAction(async () => {
    try {
      const route = await fetchRoute();
      if (!route) {
        showToast('No trip leaves right now. Keeping your earlier trip.');
      } else if (
        await writeUserData(database =>
          replaceCommuteRoute(database, commute, ends, route)
        )
      ) {
        showToast('Trip updated');
      }
    } catch {
      if (!closeSignal.aborted) {
        showToast("Couldn't update. Keeping your earlier trip.");
      }
    }
  });
  return { isUpdating: isRunning, updateTrip: () => run() };
}
