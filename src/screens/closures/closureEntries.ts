// Flattens ranked disruptions into the headings and rows of one recycled list.

import type { RankedDisruption } from '../../domain/disruptions/disruption';
import { isNearby } from '../../domain/disruptions/ranking';

export type ClosureEntry =
  | { type: 'heading'; key: string; title: string }
  | {
      type: 'row';
      key: string;
      item: RankedDisruption;
      isFirst: boolean;
      isLast: boolean;
    };

function getHeading(item: RankedDisruption): string {
  if (item.distanceMetres === null) {
    return 'City-wide or no location';
  }
  return isNearby(item) ? 'Within 2 km' : 'Farther away';
}

/** `items` must be nearest first, so that each heading's rows are adjacent. */
export function buildClosureEntries(items: RankedDisruption[]): ClosureEntry[] {
  const headings = items.map(getHeading);
  return items.flatMap((item, index): ClosureEntry[] => {
    const title = getHeading(item);
    const isFirst = title !== headings[index - 1];
    const isLast = title !== headings[index + 1];
    const row = {
      type: 'row',
      key: item.disruption.id,
      item,
      isFirst,
      isLast,
    } as const;
    return isFirst ? [{ type: 'heading', key: title, title }, row] : [row];
  });
}
