// The map's dark background.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapColors } from '../theme/theme';

export function BlankMap(): ReactElement {
  return <View style={styles.map} />;
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: mapColors.land },
});
