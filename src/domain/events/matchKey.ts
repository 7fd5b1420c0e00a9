// Compares the names of events and venues as different clerks type them.

import deburr from 'lodash-es/deburr';

/** Ignores case, accents, spacing and punctuation. */
export function toMatchKey(name: string): string {
  return deburr(name)
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^a-z0-9]/g, '');
}
