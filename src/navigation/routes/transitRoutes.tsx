// The screens for transit.

import type { NamedPoint } from '../../domain/places/place';
import type { TripEnds } from '../../domain/transit/itinerary';
import { SavedRoutesScreen } from '../../screens/transit/SavedRoutesScreen';
import { TransitScreen } from '../../screens/transit/TransitScreen';
import { TripEndScreen } from '../../screens/tripPlanner/TripEndScreen';
import { TripPlannerScreen } from '../../screens/tripPlanner/TripPlannerScreen';
import { Stack } from '../navigators';

export type TransitParamList = {
  Transit: undefined;
  SavedRoutes: undefined;
  /** An omitted `origin` is the device's position or home; null is empty. */
  TripPlanner:
    { origin?: NamedPoint | null; destination?: NamedPoint | null } | undefined;
  /** Chooses one end of the planner's trip. */
  TripEnd: { end: keyof TripEnds };
};

export const transitScreens = (
  <>
    <Stack.Screen name="Transit" component={TransitScreen} />
    <Stack.Screen
      name="SavedRoutes"
      component={SavedRoutesScreen}
      options={{ title: 'Saved routes' }}
    />
    <Stack.Screen
      name="TripPlanner"
      component={TripPlannerScreen}
      options={{ title: 'Trip Planner', headerShown: false }}
    />
    <Stack.Screen
      name="TripEnd"
      component={TripEndScreen}
      options={({ route }) => ({
        title: route.params.end === 'origin' ? 'Where from?' : 'Where to?',
      })}
    />
  </>
);
