// Explains why distances are not measured from the device, when it was meant to be.

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useDisruptions } from '../context/DisruptionsContext';
import {
  type DevicePosition,
  useDevicePosition,
} from '../hooks/useDevicePosition';
import { Notice } from './Notice';

const CAUSES: Partial<Record<DevicePosition['status'], string>> = {
  outside_city: "You're outside Winnipeg",
  unavailable: "Couldn't find your location",
};

export function PositionNotice(): ReactElement | null {
  const cause = CAUSES[useDevicePosition().status];
  const { position } = useDisruptions();
  return cause ? (
    <Notice
      icon={MapPinOff}
      text={`${cause} · distances are from ${position.name}`}
    />
  ) : null;
}
