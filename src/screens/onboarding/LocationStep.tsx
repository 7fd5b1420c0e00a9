// Offers to measure distances from the device's position.

import Lock from 'lucide-react-native/icons/lock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useShowToast } from '../../context/ToastContext';
import { useEnableLocation } from '../../hooks/useDevicePosition';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useUpdatePreferences } from '../../hooks/useUserData';
import { LocationScene } from './scenes/LocationScene';
import { StepLayout, type StepProps } from './StepLayout';
import { StepPoint } from './StepPoint';

export function LocationStep({ onNext }: StepProps): ReactElement {
  const showToast = useShowToast();
  const enableLocation = useEnableLocation();
  const updatePreferences = useUpdatePreferences();

  const requestLocation = useExclusiveAction(async () => {
    if (!(await enableLocation())) {
      showToast('Location is off. You can allow it later in Settings.');
    }
    onNext();
  });

  function skipLocation(): void {
    // The user may have opted in, then come back to this step.
    updatePreferences({ locationOn: false });
    onNext();
  }

  return (
    <StepLayout
      scene={<LocationScene />}
      title="See what's near you?"
      message="Closures and delays are listed nearest first. Without your location, Pegwise measures from your home or downtown."
      buttons={
        <>
          <Button
            icon={LocateFixed}
            label="Use my location"
            isBusy={requestLocation.isRunning}
            onPress={requestLocation.run}
          />
          <Button kind="plain" label="Not now" onPress={skipLocation} />
        </>
      }
    >
      <StepPoint
        icon={Lock}
        title="Only while Pegwise is open"
        text="Your location is never stored."
      />
    </StepLayout>
  );
}
