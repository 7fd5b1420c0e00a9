// Asks which civic address a home at a street or a map point stands for.

import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { Coordinates } from '../../domain/geometry/coordinates';
import type { GazetteerResult } from '../../domain/places/place';
import { useNearestAddress } from '../../hooks/useNearestAddress';

interface Props {
  point: Coordinates;
  onConfirm(address: GazetteerResult): void;
  onSearch(): void;
}

export function AddressConfirmation({
  point,
  onConfirm,
  onSearch,
}: Props): ReactElement {
  const { data: nearestAddress } = useNearestAddress(point);
  return (
    <Card isPadded>
      <AppText variant="overline" tone="caution">
        Confirm your address
      </AppText>
      {nearestAddress && (
        <AppText variant="section">
          Is your home {nearestAddress.label}?
        </AppText>
      )}
      <AppText tone="muted">
        Pickup days and snow zones can differ along a street, so Pegwise needs
        your exact address.
      </AppText>
      {nearestAddress && (
        <Button
          kind="secondary"
          label="Yes, that's my address"
          onPress={() => onConfirm(nearestAddress)}
        />
      )}
      <Button kind="plain" label="Search for my address" onPress={onSearch} />
    </Card>
  );
}
