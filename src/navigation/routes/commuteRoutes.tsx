// The screens for commutes.

import { CommuteFormScreen } from '../../screens/commute/CommuteFormScreen';
import { CommuteMapScreen } from '../../screens/commute/CommuteMapScreen';
import { CommuteScreen } from '../../screens/commute/CommuteScreen';
import { Stack, Tabs } from '../navigators';

export type CommuteParamList = {
  /** Edits `commuteId`, or adds a commute. */
  CommuteForm: { commuteId: string } | undefined;
  CommuteMap: { commuteId: string };
};

export const commuteScreens = (
  <>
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
  </>
);

export const commuteTab = (
  <Tabs.Screen name="Commute" component={CommuteScreen} />
);
