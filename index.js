// The phone's entry point: registers the app with the device's dependencies.

import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceDependencies } from './src/services/device/deviceDependencies';

const dependencies = createDeviceDependencies();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App dependencies={dependencies} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
