// The screens for collection and settings.

import { CollectionScreen } from '../../screens/collection/CollectionScreen';
import { DataSourcesScreen } from '../../screens/settings/DataSourcesScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { Stack, Tabs } from '../navigators';

export type SettingsParamList = {
  Settings: undefined;
  DataSources: undefined;
};

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen
      name="DataSources"
      component={DataSourcesScreen}
      options={{ title: 'Data sources' }}
    />
  </>
);

export const collectionTab = (
  <Tabs.Screen name="Collection" component={CollectionScreen} />
);
