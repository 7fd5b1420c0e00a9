// Says that the device is offline, and how old the data on screen is.

import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '../context/NowContext';
import { joinDetails } from '../domain/text';
import { formatInstant } from '../domain/time/formatTime';
import { useIsOnline } from '../hooks/useIsOnline';
import { Notice } from './Notice';

interface Props {
  /** The fetch time of the data on screen, in epoch milliseconds. */
  updatedAt: number | null;
}

export function OfflineBanner({ updatedAt }: Props): ReactElement | null {
  const now = useNow();
  if (useIsOnline()) {
    return null;
  }
  const age =
    updatedAt !== null &&
    `showing updates from ${formatInstant(updatedAt, now)}`;
  return (
    <View accessible role="alert">
      <Notice icon={WifiOff} text={joinDetails("You're offline", age)} />
    </View>
  );
}
