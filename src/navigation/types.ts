// The screens and their parameters, for typed navigation.

import type {
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type { Coordinates } from '../domain/geometry/coordinates';
import type { GazetteerResult, NamedPoint } from '../domain/places/place';
import type { TripEnds } from '../domain/transit/itinerary';

export type TabParamList = {
  Today: undefined;
  Closures: undefined;
  /** `focusId` is the id of a disruption, camera, event or place to select. */
  Map: { focusId: string } | undefined;
  Commute: undefined;
  Collection: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignalBreakdown: undefined;
  Weather: undefined;
  AirQuality: undefined;
  Parking: undefined;
  DisruptionDetail: { disruptionId: string };

  Places: undefined;
  /** Search, then name the result. `isHome` also makes it the home. */
  AddPlace: { isHome?: boolean } | undefined;
  /** Edits `placeId`, or saves a point on the map or AddPlace's result. */
  PlaceForm: (
    | { placeId: string }
    | { point: Coordinates }
    | { searchResult: GazetteerResult; isHome: boolean }
  ) & {
    /** Set by ChangeAddress when it returns to the form. */
    changedAddress?: GazetteerResult;
  };
  ChangeAddress: undefined;

  /** Edits `commuteId`, or adds a commute. */
  CommuteForm: { commuteId: string } | undefined;
  CommuteMap: { commuteId: string };

  Transit: undefined;
  SavedRoutes: undefined;
  /** An omitted `origin` is the device's position or home; null is empty. */
  TripPlanner:
    { origin?: NamedPoint | null; destination?: NamedPoint | null } | undefined;
  /** Chooses one end of the planner's trip. */
  TripEnd: { end: keyof TripEnds };

  Highways: undefined;
  Highway: { corridorId: string };
  Camera: { cameraId: string };
  Events: undefined;
  KidsActivities: undefined;
  PoliceNews: undefined;

  Settings: undefined;
  DataSources: undefined;
};

export interface StackScreenProps<Name extends keyof RootStackParamList> {
  route: RouteProp<RootStackParamList, Name>;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- The interface is extended by declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
