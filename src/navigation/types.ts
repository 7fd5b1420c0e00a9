// The screens and their parameters, for typed navigation.

import type {
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type { CommuteParamList } from './routes/commuteRoutes';
import type { MapParamList } from './routes/mapRoutes';
import type { PlacesParamList } from './routes/placesRoutes';
import type { ProvinceParamList } from './routes/provinceRoutes';
import type { SettingsParamList } from './routes/settingsRoutes';
import type { TransitParamList } from './routes/transitRoutes';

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
} & CommuteParamList &
  MapParamList &
  PlacesParamList &
  ProvinceParamList &
  SettingsParamList &
  TransitParamList;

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
