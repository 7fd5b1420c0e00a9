// The stack: the tabs, and every screen that opens above them.

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTheme } from '../context/ThemeContext';
import { DisruptionDetailScreen } from '../screens/closures/DisruptionDetailScreen';
import { CommuteFormScreen } from '../screens/commute/CommuteFormScreen';
import { CommuteMapScreen } from '../screens/commute/CommuteMapScreen';
import { EventsScreen } from '../screens/events/EventsScreen';
import { KidsActivitiesScreen } from '../screens/events/KidsActivitiesScreen';
import { CameraScreen } from '../screens/highways/CameraScreen';
import { HighwayScreen } from '../screens/highways/HighwayScreen';
import { HighwaysScreen } from '../screens/highways/HighwaysScreen';
import { PoliceNewsScreen } from '../screens/news/PoliceNewsScreen';
import { ParkingScreen } from '../screens/parking/ParkingScreen';
import { AddPlaceScreen } from '../screens/places/AddPlaceScreen';
import { ChangeAddressScreen } from '../screens/places/ChangeAddressScreen';
import { PlaceFormScreen } from '../screens/places/PlaceFormScreen';
import { PlacesScreen } from '../screens/places/PlacesScreen';
import { DataSourcesScreen } from '../screens/settings/DataSourcesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SignalBreakdownScreen } from '../screens/signal/SignalBreakdownScreen';
import { SavedRoutesScreen } from '../screens/transit/SavedRoutesScreen';
import { TransitScreen } from '../screens/transit/TransitScreen';
import { TripEndScreen } from '../screens/tripPlanner/TripEndScreen';
import { TripPlannerScreen } from '../screens/tripPlanner/TripPlannerScreen';
import { AirQualityScreen } from '../screens/weather/AirQualityScreen';
import { WeatherScreen } from '../screens/weather/WeatherScreen';
import { ScreenBoundary } from './ScreenBoundary';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack.Navigator
      screenLayout={({ children }) => (
        <ScreenBoundary>{children}</ScreenBoundary>
      )}
      screenOptions={{
        headerBackButtonDisplayMode: 'minimal',
        headerShadowVisible: false,
        headerStyle: { backgroundColor: colors.background },
        headerTitleAlign: 'center',
      }}
    >
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{ headerShown: false, title: 'Pegwise' }}
      />
      <Stack.Screen
        name="SignalBreakdown"
        component={SignalBreakdownScreen}
        options={{ title: 'City Signal' }}
      />
      <Stack.Screen name="Weather" component={WeatherScreen} />
      <Stack.Screen
        name="AirQuality"
        component={AirQualityScreen}
        options={{ title: 'Air quality' }}
      />
      <Stack.Screen
        name="Parking"
        component={ParkingScreen}
        options={{ title: 'Parking bans' }}
      />
      <Stack.Screen
        name="DisruptionDetail"
        component={DisruptionDetailScreen}
        options={{ title: 'Details' }}
      />

      <Stack.Screen name="Places" component={PlacesScreen} />
      <Stack.Screen
        name="AddPlace"
        component={AddPlaceScreen}
        options={({ route }) => ({
          title: route.params?.isHome ? 'Your home' : 'Add a place',
        })}
      />
      <Stack.Screen
        name="PlaceForm"
        component={PlaceFormScreen}
        options={({ route }) => ({
          title: 'placeId' in route.params ? 'Edit place' : 'New place',
        })}
      />
      <Stack.Screen
        name="ChangeAddress"
        component={ChangeAddressScreen}
        options={{ title: 'Change address' }}
      />

      <Stack.Screen
        name="CommuteForm"
        component={CommuteFormScreen}
        options={({ route }) => ({
          title: route.params ? 'Edit commute' : 'New commute',
        })}
      />
      <Stack.Screen
        name="CommuteMap"
        component={CommuteMapScreen}
        options={{ title: 'Route map' }}
      />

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

      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen
        name="DataSources"
        component={DataSourcesScreen}
        options={{ title: 'Data sources' }}
      />
    </Stack.Navigator>
  );
}
