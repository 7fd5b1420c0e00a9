// The screens for the map.

import { MapScreen } from '../../screens/map/MapScreen';
import { Tabs } from '../navigators';

export type MapParamList = object;

export const mapScreens = <></>;
export const mapTab = <Tabs.Screen name="Map" component={MapScreen} />;
