// What a commute's line goes around, and the way back from a kept detour.

import Signpost from 'lucide-react-native/icons/signpost';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconLine } from '../../components/IconLine';
import { isScanComplete } from '../../domain/commutes/scanStatus';
import type { CommuteScan } from '../../hooks/useCommuteScan';
import { spacing } from '../../theme/theme';
import { describeClosures } from './describeScan';

interface Props {
  scan: CommuteScan;
}

export function hasRouteNotes({
  route,
  avoidedClosures,
}: CommuteScan): boolean {
  return route?.isUserChosen === true || avoidedClosures.length > 0;
}

function describeAvoidance({
  route,
  avoidedClosures,
  evidence,
}: CommuteScan): string {
  if (avoidedClosures.length === 0) {
    return isScanComplete(evidence)
      ? 'The closure you were avoiding is no longer listed.'
      : 'You chose this way around a closure.';
  }
  const closuresText = describeClosures(avoidedClosures);
  return route?.isUserChosen
    ? `You chose this way around ${closuresText}.`
    : `Avoids ${closuresText}, closed with no end date.`;
}

export function RouteNotes({ scan }: Props): ReactElement {
  return (
    <View style={styles.notes}>
      <IconLine icon={Signpost} text={describeAvoidance(scan)} />
      {scan.route?.isUserChosen && (
        <Button
          kind="secondary"
          icon={Undo}
          label="Back to likely route"
          onPress={scan.resetRoute}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
