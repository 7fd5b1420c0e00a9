// Derives major events from the City's street permits, because no official
// events feed exists. One event can hold a permit for each street it closes.

import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';
import type { Disruption } from '../disruptions/disruption';
import { toDisruptionMarker } from '../disruptions/disruptionMarker';
import { type Geometry, getGeometryParts } from '../geometry/coordinates';
import { formatCount, formatList } from '../text';
import { type IsoInstant, toCalendarDate } from '../time/winnipegTime';
import type { MajorEvent } from './cityEvent';
import { type EventName, readEventName } from './eventName';
import { toMatchKey } from './matchKey';

interface Permit extends EventName {
  closure: Disruption;
  endAt: IsoInstant;
}

/** The permits of one event on one day, or on days that run together. */
interface Occurrence {
  permits: [Permit, ...Permit[]];
  endAt: IsoInstant;
}

function readPermit(closure: Disruption): Permit[] {
  const { description, endAt, isEventPermit } = closure;
  const name = isEventPermit && readEventName(description);
  return name && endAt ? [{ ...name, closure, endAt }] : [];
}

/** Keeps a weekly market's dates apart. `permits` is sorted by start. */
function splitOccurrences(permits: Permit[]): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (const permit of permits) {
    const previous = occurrences.at(-1);
    const startDate = toCalendarDate(Date.parse(permit.closure.startAt));
    // An end at midnight belongs to the day before it.
    if (
      previous &&
      startDate <= toCalendarDate(Date.parse(previous.endAt) - 1)
    ) {
      previous.permits.push(permit);
      if (permit.endAt > previous.endAt) {
        previous.endAt = permit.endAt;
      }
    } else {
      occurrences.push({ permits: [permit], endAt: permit.endAt });
    }
  }
  return occurrences;
}

function describeStreets(closures: Disruption[]): string {
  const streets = uniq(closures.map(closure => closure.title));
  return streets.length > 2
    ? `${streets[0]} and ${formatCount(streets.length - 1, 'other street')}`
    : formatList(streets);
}

function mergeGeometries(closures: Disruption[]): Geometry | null {
  const geometries = closures.flatMap(closure => closure.geometry ?? []);
  return geometries.length > 1
    ? {
        type: 'MultiLineString',
        coordinates: geometries.flatMap(getGeometryParts),
      }
    : (geometries[0] ?? null);
}

function toMajorEvent({ permits, endAt }: Occurrence): MajorEvent {
  const [{ title, closure: firstClosure }] = permits;
  const closures = permits.map(permit => permit.closure);
  const geometry = mergeGeometries(closures);
  const marker = toDisruptionMarker({ ...firstClosure, geometry });
  return {
    id: `event:${firstClosure.id}`,
    kind: 'major',
    title,
    venue:
      permits.find(permit => permit.venue)?.venue ?? describeStreets(closures),
    lat: marker?.lat ?? null,
    lon: marker?.lon ?? null,
    startAt: firstClosure.startAt,
    endAt,
    photoUrl: null,
    geometry,
    closureIds: closures.map(closure => closure.id),
  };
}

/** Returns the events, the earliest first. */
export function deriveMajorEvents(closures: Disruption[]): MajorEvent[] {
  const permits = sortBy(
    closures.flatMap(readPermit),
    permit => permit.closure.startAt,
    permit => permit.closure.id
  );
  const permitsByName = groupBy(permits, permit => toMatchKey(permit.title));
  return sortBy(
    Object.values(permitsByName).flatMap(splitOccurrences).map(toMajorEvent),
    event => event.startAt
  );
}
