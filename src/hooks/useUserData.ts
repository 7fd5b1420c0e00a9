// Reads and writes preferences, places and commutes.

import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSession } from '../context/SessionContext';
import { useShowToast } from '../context/ToastContext';
import type { Place } from '../domain/places/place';
import type { Preferences } from '../domain/preferences';
import { USER_DATA_QUERY_KEY } from '../services/session/queryKeys';
import { savePreferences } from '../services/storage/preferencesRepository';
import type { SqlDatabase } from '../services/storage/sqlDatabase';
import { loadUserData, type UserData } from '../services/storage/userData';

type UserDataWrite = (database: SqlDatabase) => Promise<void>;

/** The caller renders again only when the result of `select` changes. */
function useSelectedUserData<Value>(select: (data: UserData) => Value): Value {
  const { database, initialUserData } = useSession();
  return useQuery({
    queryKey: USER_DATA_QUERY_KEY,
    queryFn: () => loadUserData(database),
    initialData: initialUserData,
    select,
  }).data;
}

export function useUserData(): UserData {
  return useSelectedUserData(data => data);
}

export function usePreferences(): Preferences {
  return useSelectedUserData(data => data.preferences);
}

export function usePlaces(): Place[] {
  return useSelectedUserData(data => data.places);
}

export function useHomePlace(): Place | null {
  return useSelectedUserData(
    ({ places, preferences }) =>
      places.find(place => place.id === preferences.homePlaceId) ?? null
  );
}

/**
 * Returns a function that runs a repository write and updates every screen.
 * It resolves to false, after telling the user, when the write fails.
 */
export function useWriteUserData(): (write: UserDataWrite) => Promise<boolean> {
  const { database, queryClient } = useSession();
  const showToast = useShowToast();
  return useCallback(
    async write => {
      try {
        await write(database);
        return true;
      } catch {
        showToast("Couldn't save. Check your phone's storage and try again.");
        return false;
      } finally {
        await queryClient.invalidateQueries({ queryKey: USER_DATA_QUERY_KEY });
      }
    },
    [database, queryClient, showToast]
  );
}

/** The change shows at once, and is undone if the write fails. */
export function useUpdatePreferences(): (
  changes: Partial<Preferences>
) => Promise<boolean> {
  const { queryClient } = useSession();
  const writeUserData = useWriteUserData();
  return useCallback(
    changes => {
      queryClient.setQueryData<UserData>(
        USER_DATA_QUERY_KEY,
        data =>
          data && { ...data, preferences: { ...data.preferences, ...changes } }
      );
      return writeUserData(database => savePreferences(database, changes));
    },
    [queryClient, writeUserData]
  );
}
