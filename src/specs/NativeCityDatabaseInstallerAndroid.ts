// The codegen spec of the module that copies the city database out of the APK.
// The `Android` suffix excludes it from iOS, where the module is null.

import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Copies the asset atomically, once per installed build, and deletes earlier
   * copies. Resolves the copy's path, relative to the app's files directory.
   */
  install(assetName: string): Promise<string>;
}

export default TurboModuleRegistry.get<Spec>('CityDatabaseInstallerAndroid');
