// Why a commute's line runs where it does: its buses, or what it goes around.

import Signpost from 'lucide-react-native/icons/signpost';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconLine } from '../../components/IconLine';
import { Divider } from '../../components/RowGroup';
import { useDisruptions } from '../../context/DisruptionsContext';
import type { CommuteRoute } from '../../domain/commutes/commute';
import type { Disruption } from '../../domain/disruptions/disruption';
import type { CommuteScan } from '../../hooks/useCommuteScan';
import { spacing } from '../../theme/theme';
import { describeClosures } from './describeScan';

interface Props {
  route: CommuteRoute;
  scan: CommuteScan;
}

function describeAvoidance(
  { isUserChosen }: CommuteRoute,
  closures: Disruption[],
  hasEvidence: boolean
): string {
  if (closures.length > 0) {
    return isUserChosen
      ? `You chose this way around ${describeClosures(closures)}.`
      : `Avoids ${describeClosures(closures)}, closed with no end date.`;
  }
  return hasEvidence
    ? 'The closure you were avoiding is no longer listed.'
    : 'You chose this way around a closure.';
}

export function RouteNotes({ route, scan }: Props): ReactElement | null {
  const closures = useDisruptions()
    .ranked.map(item => item.disruption)
    .filter(({ id }) => route.avoidedClosureIds?.includes(id));
  if (closures.length === 0 && !route.isUserChosen) {
    return null;
  }
  const hasEvidence = scan.evidence.missingLabels.length === 0;

  return (
    <>
      {scan.items.length > 0 && <Divider />}
      <View style={styles.notes}>
        <IconLine
          icon={Signpost}
          text={describeAvoidance(route, closures, hasEvidence)}
        />
        {route.isUserChosen && (
          <Button
            kind="secondary"
            icon={Undo}
            label="Back to likely route"
            onPress={scan.resetRoute}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notes: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
