// The five tabs.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Construction from 'lucide-react-native/icons/construction';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { useTheme } from '../context/ThemeContext';
import { ClosuresScreen } from '../screens/closures/ClosuresScreen';
import { CollectionScreen } from '../screens/collection/CollectionScreen';
import { CommuteScreen } from '../screens/commute/CommuteScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { ScreenBoundary } from './ScreenBoundary';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Today: Sun,
  Closures: Construction,
  Map: MapIcon,
  Commute: Route,
  Collection: Trash,
};

interface TabIconProps {
  name: keyof TabParamList;
  color: string;
}

// The bar draws two icons a tab, and renders on every change of tab.
const TabIcon = memo(function TabIcon({
  name,
  color,
}: TabIconProps): ReactElement {
  const Icon = TAB_ICONS[name];
  return <Icon size={24} color={color} />;
});

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => (
        <ScreenBoundary>{children}</ScreenBoundary>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ color }) => <TabIcon name={route.name} color={color} />,
        tabBarLabel: ({ color }) => (
          <AppText variant="tab" style={{ color }}>
            {route.name}
          </AppText>
        ),
      })}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Closures" component={ClosuresScreen} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Commute" component={CommuteScreen} />
      <Tabs.Screen name="Collection" component={CollectionScreen} />
    </Tabs.Navigator>
  );
}
