// The routes and stops of the bundled transit network.

import type { Coordinates } from '../geometry/coordinates';

export interface TransitRoute {
  /** Compared whole: "18" is not "D18". */
  id: string;
  /** Empty for a route that is known by its id alone. */
  name: string;
  /** The agency's badge colour, `#RRGGBB`. */
  color: string;
}

export interface TransitStop extends Coordinates {
  /** The five-digit number on the stop's sign. */
  id: string;
  name: string;
}
