// The screens for saved places.

export type PlacesParamList = {
  Places: undefined;
  /** Search, then name the result. `isHome` also makes it the home. */
  AddPlace: { isHome?: boolean } | undefined;
  /** Edits `placeId`, or saves a point that was chosen on the map. */
  PlaceForm: { placeId: string } | { point: { lat: number; lon: number } };
};

export const placesScreens = <></>;
