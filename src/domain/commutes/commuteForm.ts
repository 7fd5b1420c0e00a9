// The rules for adding and editing a commute.

import { z } from 'zod';
import { createLabelSchema } from '../label';
import type { Place } from '../places/place';
import { TRAVEL_MODES } from '../travelMode';
import type { Commute } from './commute';

export const MAX_COMMUTE_COUNT = 10;

export const COMMUTE_LIMIT_MESSAGE = `You have ${MAX_COMMUTE_COUNT} commutes, the most Pegwise can scan. Delete one to add another.`;

export type CommuteFormValues = Omit<Commute, 'id' | 'route'>;

export function createCommuteSchema(
  places: Place[]
): z.ZodType<CommuteFormValues, CommuteFormValues> {
  const findPlace = (id: string): Place | undefined =>
    places.find(place => place.id === id);
  const haveSamePosition = (values: CommuteFormValues): boolean => {
    const origin = findPlace(values.originPlaceId);
    const destination = findPlace(values.destPlaceId);
    return (
      origin !== undefined &&
      origin.lat === destination?.lat &&
      origin.lon === destination.lon
    );
  };
  return z
    .object({
      originPlaceId: z.string().refine(findPlace, 'Choose where you start.'),
      destPlaceId: z.string().refine(findPlace, "Choose where you're going."),
      mode: z.enum(TRAVEL_MODES),
      label: createLabelSchema('Enter a name for this commute.'),
    })
    .refine(values => !haveSamePosition(values), {
      path: ['destPlaceId'],
      error: "Choose a destination that's different from your start.",
    });
}

/** The limit blocks adding `commuteId`, not editing it. */
export function canSaveCommute(
  commutes: Commute[],
  commuteId: string
): boolean {
  return (
    commutes.length < MAX_COMMUTE_COUNT ||
    commutes.some(commute => commute.id === commuteId)
  );
}

/** "Home to Work", or '' until both ends are chosen. */
export function suggestCommuteLabel(
  { originPlaceId, destPlaceId }: CommuteFormValues,
  places: Place[]
): string {
  const origin = places.find(place => place.id === originPlaceId);
  const destination = places.find(place => place.id === destPlaceId);
  return origin && destination ? `${origin.label} to ${destination.label}` : '';
}

/** Keeps the line of `stored` unless an endpoint or the mode has changed. */
export function applyCommuteForm(
  id: string,
  values: CommuteFormValues,
  stored: Commute | undefined
): Commute {
  const isSameTrip =
    stored?.originPlaceId === values.originPlaceId &&
    stored.destPlaceId === values.destPlaceId &&
    stored.mode === values.mode;
  return { ...values, id, route: isSameTrip ? stored.route : null };
}
