// What the selected item's sheet shows beneath its row.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Attribution } from '../../components/Attribution';
import { Button } from '../../components/Button';
import { CameraImage } from '../../components/CameraImage';
import type { MapItem } from '../../domain/map/mapItem';

interface Props {
  item: MapItem;
}

export function ItemDetails({ item: { subject } }: Props): ReactElement {
  const navigation = useNavigation();
  const renderDetailsButton = (disruptionId: string): ReactElement => (
    <Button
      label="View details"
      onPress={() => navigation.navigate('DisruptionDetail', { disruptionId })}
    />
  );

  switch (subject.type) {
    case 'disruption': {
      const { id, description, source } = subject.ranked.disruption;
      return (
        <>
          {Boolean(description) && (
            <AppText numberOfLines={3}>{description}</AppText>
          )}
          {renderDetailsButton(id)}
          {source === 'province' && <Attribution providerId={source} />}
        </>
      );
    }
    case 'event': {
      const [closureId] = subject.event.closureIds;
      return (
        <>
          <AppText>Expect closed streets and less parking nearby.</AppText>
          {closureId !== undefined && renderDetailsButton(closureId)}
        </>
      );
    }
    case 'camera':
      return <CameraImage camera={subject.camera} />;
    case 'place':
      return (
        <Button
          label="Edit place"
          onPress={() =>
            navigation.navigate('PlaceForm', { placeId: subject.place.id })
          }
        />
      );
  }
}
