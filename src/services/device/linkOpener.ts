// Opens web pages and the app's system settings, through Linking.

import { Linking } from 'react-native';
import type { LinkOpener } from '../appDependencies';

export const linkOpener: LinkOpener = {
  async openUrl(url) {
    // URLs come from feeds, and another scheme could dial or start an app.
    if (!/^https:\/\//i.test(url)) {
      throw new Error(`url must use https, received "${url}"`);
    }
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
