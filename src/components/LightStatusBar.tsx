// Light status bar content over a dark map, while its screen is focused.

import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';

export function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar barStyle="light-content" />;
}
