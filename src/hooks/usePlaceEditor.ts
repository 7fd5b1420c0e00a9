// Validates, saves and deletes one place.

import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { describeDeletion } from '../domain/places/describeDeletion';
import type { Place } from '../domain/places/place';
import {
  createPlaceSchema,
  type PlaceFormValues,
} from '../domain/places/placeRules';
import { toIsoInstant } from '../domain/time/winnipegTime';
import { isWithinCity } from '../services/cityDatabase/cityBoundary';
import { deletePlace, savePlace } from '../services/storage/placeRepository';
import { usePlaces, useUserData, useWriteUserData } from './useUserData';

interface PlaceEditor {
  schema: ReturnType<typeof createPlaceSchema>;
  /** Takes the output of `schema`. Resolves to false when the write fails. */
  saveValues(values: PlaceFormValues): Promise<boolean>;
}

/** `place` is null for a new one; repeated saves then write the same row. */
export function usePlaceEditor(place: Place | null): PlaceEditor {
  const { cityDatabase, clock } = useDependencies();
  const places = usePlaces();
  const writeUserData = useWriteUserData();
  const [newPlaceId] = useState(() => nanoid());

  return {
    schema: createPlaceSchema({
      isNew: place === null,
      // Excludes the new place, so that a second save of it is not refused.
      savedPlaceCount: places.filter(({ id }) => id !== newPlaceId).length,
      isWithinCity: point => isWithinCity(cityDatabase, point),
    }),
    saveValues: ({ label, location, isHome }) =>
      writeUserData(database =>
        savePlace(
          database,
          {
            ...location,
            label,
            id: place?.id ?? newPlaceId,
            createdAt: place?.createdAt ?? toIsoInstant(clock.now()),
          },
          { isHome }
        )
      ),
  };
}

/** Returns a function that resolves to true once the place is deleted. */
export function useConfirmDeletePlace(): (place: Place) => Promise<boolean> {
  const { confirmationDialog } = useDependencies();
  const { commutes, preferences } = useUserData();
  const writeUserData = useWriteUserData();

  return async ({ id, label }) => {
    const isConfirmed = await confirmationDialog.confirm({
      title: `Delete “${label}”?`,
      message: describeDeletion(id, id === preferences.homePlaceId, commutes),
      confirmLabel: 'Delete',
    });
    return isConfirmed && writeUserData(database => deletePlace(database, id));
  };
}
