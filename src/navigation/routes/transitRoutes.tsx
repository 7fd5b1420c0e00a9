// The screens for transit.

import type { NamedPoint } from '../../domain/places/place';

export type TransitParamList = {
  SavedRoutes: undefined;
  TripPlanner: { origin: NamedPoint; destination: NamedPoint } | undefined;
};

export const transitScreens = <></>;
