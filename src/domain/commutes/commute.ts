// A saved commute and the route line that is stored with it.

import type { TravelMode } from '../travelMode';

export interface CommuteRoute {
  /** The line from origin to destination, as an encoded polyline. */
  polyline: string;
  /** The transit routes used; empty for the other modes. */
  routeIds: string[];
  /** True when the user kept a way around a closure as their route. */
  isUserChosen: boolean;
  /** The closures that the line goes around. */
  avoidedClosureIds?: string[];
}

export interface Commute {
  id: string;
  originPlaceId: string;
  destPlaceId: string;
  mode: TravelMode;
  label: string;
  /** Null until a line has been computed. */
  route: CommuteRoute | null;
}
