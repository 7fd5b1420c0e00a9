// A major event or a children's activity.

import type { Geometry } from '../geometry/coordinates';
import type { IsoInstant } from '../time/winnipegTime';

export interface CityEvent {
  id: string;
  title: string;
  venue: string;
  /** Null, with `lon`, when the venue could not be located. */
  lat: number | null;
  lon: number | null;
  startAt: IsoInstant;
  endAt: IsoInstant;
  photoUrl: string | null;
  kind: 'major' | 'kids';
}

export interface MajorEvent extends CityEvent {
  kind: 'major';
  /** The closed streets; distance is measured to these. */
  geometry: Geometry | null;
  /** The ids of the closures that make up the event. */
  closureIds: string[];
}
