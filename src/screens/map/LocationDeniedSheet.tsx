// Shown when the recentre button finds that location permission was refused.

import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { useDependencies } from '../../context/DependenciesContext';

interface Props {
  onClose(): void;
}

export function LocationDeniedSheet({ onClose }: Props): ReactElement {
  const { linkOpener } = useDependencies();

  function openSettings(): void {
    onClose();
    linkOpener.openSystemSettings();
  }

  return (
    <Sheet title="Location is off" onClose={onClose}>
      <Card isPadded>
        <AppText>
          To see where you are on the map, allow location for Pegwise in your
          phone's settings. Your position is never stored.
        </AppText>
      </Card>
      <Button label="Open settings" onPress={openSettings} />
    </Sheet>
  );
}
