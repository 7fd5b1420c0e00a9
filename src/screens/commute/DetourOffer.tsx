// The way around the full closures on a route, which the user can keep.

import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { cityRuler } from '../../domain/geometry/distance';
import { joinDetails } from '../../domain/text';
import type { Detour } from '../../hooks/useCommuteDetour';
import type { CommuteScan } from '../../hooks/useCommuteScan';
import { spacing } from '../../theme/theme';
import { describeAddedDistance, describeClosures } from './describeScan';

interface Props {
  detour: Detour;
  scan: CommuteScan;
}

export function DetourOffer({ detour, scan }: Props): ReactElement {
  const { closures, isPending, line } = detour;
  const closuresText = describeClosures(closures);

  if (!line) {
    return (
      <ListRow
        leading={<IconTile icon={Signpost} />}
        title={isPending ? 'Looking for a way around…' : 'No way around found'}
        subtitle={`Follow the posted signs at ${closuresText}.`}
      />
    );
  }

  const addedMetres =
    cityRuler.lineDistance(line) - cityRuler.lineDistance(scan.line);
  return (
    <>
      <ListRow
        leading={<IconTile icon={Signpost} tone="clear" />}
        title={`Way around ${closuresText}`}
        subtitle={joinDetails(
          describeAddedDistance(addedMetres),
          'green on the map'
        )}
      />
      <View style={styles.action}>
        <Button
          kind="secondary"
          label="Keep as my route"
          onPress={scan.keepDetour}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
