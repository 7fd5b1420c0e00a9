// The form's location: a map, the address, and the actions on them.

import { StackActions, useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { PlaceLocation } from '../../domain/places/placeLocation';
import { PlacesMap } from './PlacesMap';

const MARKER_ID = 'location';

interface Props {
  location: PlaceLocation;
  isHome: boolean;
  /** Undefined until the place is saved. */
  placeId?: string;
  onChangeAddress(): void;
}

// Memoized, so that typing a name does not render the map again.
export const PlaceLocationCard = memo(function PlaceLocationCard({
  location,
  isHome,
  placeId,
  onChangeAddress,
}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <PlacesMap
        places={[{ ...location, id: MARKER_ID, label: location.address }]}
        homePlaceId={isHome ? MARKER_ID : null}
      />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={MapPin} />}
          title={location.address}
          subtitle="Change address"
          hasChevron
          onPress={onChangeAddress}
        />
        {placeId !== undefined && (
          <ListRow
            leading={<IconTile icon={MapIcon} />}
            title="Show on map"
            hasChevron
            onPress={() =>
              navigation.dispatch(
                StackActions.popTo('Tabs', {
                  screen: 'Map',
                  params: { focusId: placeId },
                })
              )
            }
          />
        )}
      </RowGroup>
    </Card>
  );
});
