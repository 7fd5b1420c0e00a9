// The location switch, with the state of the system permission.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { SystemSettingsRow } from '../../components/SystemSettingsRow';
import {
  type DevicePosition,
  useDevicePosition,
  useEnableLocation,
} from '../../hooks/useDevicePosition';
import { useUpdatePreferences } from '../../hooks/useUserData';

const STATUS_TEXTS: Record<DevicePosition['status'], string> = {
  located: 'Only while Pegwise is open',
  locating: 'Finding your location…',
  off: 'Distances are from your home, or from downtown',
  denied: 'Location is off for Pegwise',
  unavailable: "Couldn't find your location just now",
  outside_city: "You're outside Winnipeg right now",
};

export function LocationCard(): ReactElement {
  const { status } = useDevicePosition();
  const enableLocation = useEnableLocation();
  const updatePreferences = useUpdatePreferences();
  return (
    <Card>
      <RowGroup>
        <SwitchRow
          title="Use my location"
          subtitle={STATUS_TEXTS[status]}
          isOn={status !== 'off' && status !== 'denied'}
          onChange={isOn =>
            isOn ? enableLocation() : updatePreferences({ locationOn: false })
          }
        />
        {status === 'denied' && (
          <SystemSettingsRow purpose="Allow location to see what's near you" />
        )}
        {/* iOS reports an expired "Allow Once" as unavailable, not denied. */}
        {status === 'unavailable' && (
          <ListRow
            leading={<IconTile icon={LocateFixed} tone="accent" />}
            title="Try again"
            subtitle="Your phone may ask you to allow location"
            onPress={enableLocation}
          />
        )}
      </RowGroup>
    </Card>
  );
}
