// Saved places, and the located results that they are created from.

import type { Coordinates } from '../geometry/coordinates';
import type { IsoInstant } from '../time/winnipegTime';

/** An address in the spelling of the City's datasets. */
export interface CivicAddress {
  /** "123", or with its suffix, "123 A". */
  civicNumber: string;
  /** Upper case, with the abbreviated type and direction: "YALE AVE E". */
  streetName: string;
}

/** A named point: a search result, a saved place or the current position. */
export interface NamedPoint extends Coordinates {
  label: string;
}

export interface Place extends NamedPoint {
  id: string;
  /** Display text: "82 Nicholson Cres". */
  address: string;
  /** Null unless the user chose one specific address. */
  civicAddress: CivicAddress | null;
  createdAt: IsoInstant;
}

export interface GazetteerResult extends NamedPoint {
  id: string;
  kind:
    | 'address'
    | 'street'
    | 'intersection'
    | 'landmark'
    | 'neighbourhood'
    | 'stop';
  /** The secondary line: the neighbourhood, or a landmark's address. */
  detail: string;
  civicAddress: CivicAddress | null;
  /** True when the typed number does not exist and this one is near it. */
  isNearestNumber: boolean;
}
