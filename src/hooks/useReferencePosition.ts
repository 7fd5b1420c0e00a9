// The position that distances are measured from: GPS, home, or the city centre.

import { useMemo } from 'react';
import {
  chooseReferencePosition,
  type ReferencePosition,
} from '../domain/referencePosition';
import { useDevicePosition } from './useDevicePosition';
import { useHomePlace } from './useUserData';

export function useReferencePosition(): ReferencePosition {
  const { fix } = useDevicePosition();
  const home = useHomePlace();
  return useMemo(() => chooseReferencePosition(fix, home), [fix, home]);
}
