// The stack: the tabs, and every screen that opens above them.

import type { ReactElement } from 'react';
import { useTheme } from '../context/ThemeContext';
import { DisruptionDetailScreen } from '../screens/closures/DisruptionDetailScreen';
import { ParkingScreen } from '../screens/parking/ParkingScreen';
import { SignalBreakdownScreen } from '../screens/signal/SignalBreakdownScreen';
import { AirQualityScreen } from '../screens/weather/AirQualityScreen';
import { WeatherScreen } from '../screens/weather/WeatherScreen';
import { Stack } from './navigators';
import { commuteScreens } from './routes/commuteRoutes';
import { mapScreens } from './routes/mapRoutes';
import { placesScreens } from './routes/placesRoutes';
import { provinceScreens } from './routes/provinceRoutes';
import { settingsScreens } from './routes/settingsRoutes';
import { transitScreens } from './routes/transitRoutes';
import { ScreenBoundary } from './ScreenBoundary';
import { TabNavigator } from './TabNavigator';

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
      {commuteScreens}
      {mapScreens}
      {placesScreens}
      {provinceScreens}
      {settingsScreens}
      {transitScreens}
    </Stack.Navigator>
  );
}
