// A small map of places. The rows beside it carry the same information.

import sortBy from 'lodash-es/sortBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedMap } from '../../components/map/FittedMap';
import type { NamedPoint } from '../../domain/places/place';

interface Props {
  places: (NamedPoint & { id: string })[];
  homePlaceId: string | null;
}

export function PlacesMap({ places, homePlaceId }: Props): ReactElement {
  // The last marker is drawn on top.
  const placesWithHomeLast = sortBy(places, ({ id }) => id === homePlaceId);
  return (
    <View aria-hidden style={styles.map}>
      <FittedMap
        lines={[]}
        markers={placesWithHomeLast.map(({ id, label, lat, lon }) => ({
          id,
          label,
          lat,
          lon,
          kind: id === homePlaceId ? 'home' : 'place',
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 168 },
});
