// The recentre button: asks for location if needed, then moves to a new fix.

import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDisruptions } from '../../context/DisruptionsContext';
import { useShowToast } from '../../context/ToastContext';
import type { Coordinates } from '../../domain/geometry/coordinates';
import {
  useDevicePosition,
  useEnableLocation,
} from '../../hooks/useDevicePosition';
import { POSITION_QUERY_KEY } from '../../services/session/queryKeys';

interface Options {
  centreOn(position: Coordinates): void;
  onDenied(): void;
}

interface Recentre {
  isLocating: boolean;
  recentre(): Promise<void>;
}

export function useRecentre({ centreOn, onDenied }: Options): Recentre {
  const { status, fix } = useDevicePosition();
  const { position } = useDisruptions();
  const enableLocation = useEnableLocation();
  const showToast = useShowToast();
  const isFetching = useIsFetching({ queryKey: POSITION_QUERY_KEY }) > 0;
  const [isLocating, setIsLocating] = useState(false);

  useEffect(() => {
    if (!isLocating || isFetching || status === 'locating') {
      return;
    }
    setIsLocating(false);
    centreOn(fix ?? position);
    if (!fix) {
      const cause =
        status === 'outside_city'
          ? "You're outside Winnipeg"
          : "Couldn't find your location";
      showToast(`${cause}. Showing ${position.name}.`);
    }
  }, [centreOn, fix, isFetching, isLocating, position, showToast, status]);

  async function recentre(): Promise<void> {
    // A new fix can take seconds, so the last one is shown meanwhile.
    if (fix) {
      centreOn(fix);
    }
    if (await enableLocation()) {
      setIsLocating(true);
    } else {
      onDenied();
    }
  }

  return { isLocating, recentre };
}
