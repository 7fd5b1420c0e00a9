// What a place must satisfy to be saved, and the labels offered for a new one.

import { z } from 'zod';
import type { Coordinates } from '../geometry/coordinates';
import { createLabelSchema, MAX_LABEL_LENGTH } from '../label';
import type { Place } from './place';
import type { PlaceLocation } from './placeLocation';

export const HOME_LABEL = 'Home';
export const MAX_PLACE_COUNT = 50;
export const PLACE_LIMIT_MESSAGE = `You can save up to ${MAX_PLACE_COUNT} places. Delete one to add another.`;

const OUTSIDE_CITY_MESSAGE =
  'This is outside Winnipeg. Choose a place within the city limits.';
const UNREADABLE_BOUNDARY_MESSAGE =
  "Couldn't check that this is in Winnipeg. Check your phone's storage and try again.";
const COMMON_LABELS = ['Work', 'School', 'Daycare', 'Gym'];

export interface PlaceFormValues {
  label: string;
  location: PlaceLocation;
  isHome: boolean;
}

interface PlaceRuleContext {
  /** False when an existing place is edited. */
  isNew: boolean;
  savedPlaceCount: number;
  isWithinCity(point: Coordinates): Promise<boolean>;
}

/** The schema is asynchronous: parse with `parseAsync`. */
export function createPlaceSchema({
  isNew,
  savedPlaceCount,
  isWithinCity,
}: PlaceRuleContext): z.ZodType<PlaceFormValues, PlaceFormValues> {
  return z.object({
    label: createLabelSchema('Enter a name for this place.'),
    location: z
      .custom<PlaceLocation>()
      .refine(
        () => !isNew || savedPlaceCount < MAX_PLACE_COUNT,
        PLACE_LIMIT_MESSAGE
      )
      .superRefine(async (location, context) => {
        const message = await isWithinCity(location).then(
          isInside => (isInside ? null : OUTSIDE_CITY_MESSAGE),
          () => UNREADABLE_BOUNDARY_MESSAGE
        );
        if (message) {
          context.addIssue(message);
        }
      }),
    isHome: z.boolean(),
  });
}

function isLabelUsed(places: Place[], label: string): boolean {
  return places.some(
    place => place.label.toLowerCase() === label.toLowerCase()
  );
}

export function listUnusedLabels(places: Place[]): string[] {
  return COMMON_LABELS.filter(label => !isLabelUsed(places, label));
}

/** Returns "Home" for a home if no place has that label, else `resultLabel`. */
export function suggestLabel(
  resultLabel: string,
  isHome: boolean,
  places: Place[]
): string {
  return isHome && !isLabelUsed(places, HOME_LABEL)
    ? HOME_LABEL
    : [...resultLabel].slice(0, MAX_LABEL_LENGTH).join('');
}
