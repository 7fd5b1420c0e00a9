// Derives major events from the City's street permits, because no official
// events feed exists.

import upperFirst from 'lodash-es/upperFirst';
import type { Disruption } from '../disruptions/disruption';
import { getGeometryParts } from '../geometry/coordinates';
import type { MajorEvent } from './cityEvent';

/** Returns null for the generic sentence that film shoots use. */
function readEventName(description: string): string | null {
  const name = /\bfor (?:the |an? )?([^.\n]+)/i.exec(description)?.[1];
  return name && !/\bfilm|rush hour/i.test(name) ? upperFirst(name) : null;
}

export function deriveMajorEvents(closures: Disruption[]): MajorEvent[] {
  return closures.flatMap(closure => {
    const title = closure.isEventPermit && readEventName(closure.description);
    if (!title || !closure.endAt) {
      return [];
    }
    const { geometry } = closure;
    const [lon, lat] = (geometry && getGeometryParts(geometry)[0]?.[0]) ?? [];
    return {
      id: `event:${closure.id}`,
      kind: 'major',
      title,
      venue: closure.title,
      lat: lat ?? null,
      lon: lon ?? null,
      startAt: closure.startAt,
      endAt: closure.endAt,
      photoUrl: null,
      geometry,
      closureIds: [closure.id],
    };
  });
}
