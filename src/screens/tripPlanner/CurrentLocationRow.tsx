// Offers the device's position as an end of the trip, or says why it cannot.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useDependencies } from '../../context/DependenciesContext';
import type { NamedPoint } from '../../domain/places/place';
import { toLocationPoint } from '../../hooks/useDefaultOrigin';
import {
  useDevicePosition,
  useEnableLocation,
} from '../../hooks/useDevicePosition';

interface Props {
  onSelect(point: NamedPoint): void;
}

export function CurrentLocationRow({ onSelect }: Props): ReactElement {
  const { linkOpener } = useDependencies();
  const position = useDevicePosition();
  const enableLocation = useEnableLocation();

  if (position.status === 'located') {
    const point = toLocationPoint(position.fix);
    return (
      <ListRow
        leading={<IconTile icon={LocateFixed} tone="accent" />}
        title={point.label}
        onPress={() => onSelect(point)}
      />
    );
  }

  const rowProps = {
    off: { subtitle: 'Tap to turn on location', onPress: enableLocation },
    locating: { subtitle: 'Finding your location…' },
    denied: {
      subtitle: 'Location is off for Pegwise. Tap to open settings.',
      onPress: () => linkOpener.openSystemSettings(),
    },
    unavailable: {
      subtitle: "Couldn't find your location. Tap to try again.",
      onPress: enableLocation,
    },
    outside_city: { subtitle: "You're outside Winnipeg" },
  }[position.status];
  const icon = position.status === 'locating' ? LocateFixed : LocateOff;
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title="Current location"
      {...rowProps}
    />
  );
}
