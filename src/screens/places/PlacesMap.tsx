// A small map of places. The rows beside it carry the same information.

import sortBy from 'lodash-es/sortBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedMap } from '../../components/map/FittedMap';
import type { MapMarker } from '../../domain/map/mapScene';
import { removeOverlaps } from '../../domain/map/removeOverlaps';
import type { NamedPoint } from '../../domain/places/place';

const PIN_SPACING_RATIO = 0.25;

interface Props {
  places: (NamedPoint & { id: string })[];
  homePlaceId: string | null;
}

export function PlacesMap({ places, homePlaceId }: Props): ReactElement {
  // The home comes first, so that no other pin displaces it.
  const markers = sortBy(places, ({ id }) => id !== homePlaceId).map(
    ({ id, label, lat, lon }): MapMarker => ({
      id,
      label,
      lat,
      lon,
      kind: id === homePlaceId ? 'home' : 'place',
    })
  );
  return (
    <View aria-hidden style={styles.map}>
      <FittedMap
        lines={[]}
        markers={removeOverlaps(markers, PIN_SPACING_RATIO)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 168 },
});
