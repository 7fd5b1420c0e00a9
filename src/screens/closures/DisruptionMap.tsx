// The small map of one disruption, with the action that opens the full map.

import { StackActions, useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { toDisruptionLines } from '../../components/map/disruptionLines';
import { FittedMap } from '../../components/map/FittedMap';
import type { Disruption } from '../../domain/disruptions/disruption';
import { toDisruptionMarker } from '../../domain/disruptions/disruptionMarker';

interface Props {
  disruption: Disruption;
}

export function DisruptionMap({ disruption }: Props): ReactElement | null {
  const navigation = useNavigation();
  const marker = toDisruptionMarker(disruption);
  if (!marker) {
    return null;
  }

  const showOnMap = (): void =>
    navigation.dispatch(
      StackActions.popTo('Tabs', {
        screen: 'Map',
        params: { focusId: disruption.id },
      })
    );

  return (
    <Card>
      <View aria-hidden style={styles.map}>
        <FittedMap markers={[marker]} lines={toDisruptionLines(disruption)} />
      </View>
      <ListRow
        leading={<IconTile icon={MapIcon} tone="accent" />}
        title="Show on map"
        hasChevron
        onPress={showOnMap}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 190 },
});
