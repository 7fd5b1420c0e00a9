// What the user is told before a place is deleted.

import type { Commute } from '../commutes/commute';
import { formatList } from '../text';

export function describeDeletion(
  placeId: string,
  isHome: boolean,
  commutes: Commute[]
): string {
  const commuteLabels = commutes
    .filter(({ originPlaceId, destPlaceId }) =>
      [originPlaceId, destPlaceId].includes(placeId)
    )
    .map(({ label }) => `“${label}”`);
  const commuteNoun = commuteLabels.length === 1 ? 'commute' : 'commutes';

  return [
    commuteLabels.length > 0 &&
      `This also deletes your ${commuteNoun} ${formatList(commuteLabels)}.`,
    isHome &&
      'It is your home, so your reminders stop, and your pickup days and snow zone no longer show.',
    "This can't be undone.",
  ]
    .filter(Boolean)
    .join(' ');
}
