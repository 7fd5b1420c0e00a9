// The screens for highways, cameras, events and news.

import { EventsScreen } from '../../screens/events/EventsScreen';
import { KidsActivitiesScreen } from '../../screens/events/KidsActivitiesScreen';
import { CameraScreen } from '../../screens/highways/CameraScreen';
import { HighwayScreen } from '../../screens/highways/HighwayScreen';
import { HighwaysScreen } from '../../screens/highways/HighwaysScreen';
import { PoliceNewsScreen } from '../../screens/news/PoliceNewsScreen';
import { Stack } from '../navigators';

export type ProvinceParamList = {
  Highways: undefined;
  Highway: { corridorId: string };
  Camera: { cameraId: string };
  Events: undefined;
  KidsActivities: undefined;
  PoliceNews: undefined;
};

export const provinceScreens = (
  <>
    <Stack.Screen name="Highways" component={HighwaysScreen} />
    <Stack.Screen name="Highway" component={HighwayScreen} />
    <Stack.Screen name="Camera" component={CameraScreen} />
    <Stack.Screen name="Events" component={EventsScreen} />
    <Stack.Screen
      name="KidsActivities"
      component={KidsActivitiesScreen}
      options={{ title: 'Kids activities' }}
    />
    <Stack.Screen
      name="PoliceNews"
      component={PoliceNewsScreen}
      options={{ title: 'Police news' }}
    />
  </>
);
