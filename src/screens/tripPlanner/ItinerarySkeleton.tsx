// The shape of the trip options while they load.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkeletonBlock } from '../../components/Skeleton';
import { spacing } from '../../theme/theme';
import { OptionFrame } from './OptionFrame';

const LINE_WIDTHS_BY_OPTION = [['70%', '85%', '55%', '40%'], [], []] as const;

export function ItinerarySkeleton(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Planning your trip"
      style={styles.list}
    >
      {LINE_WIDTHS_BY_OPTION.map((lineWidths, index) => (
        <OptionFrame key={index}>
          <View style={styles.option}>
            <View style={styles.summary}>
              <SkeletonBlock width="40%" height={30} />
              <SkeletonBlock width="20%" height={20} />
            </View>
            {lineWidths.map(width => (
              <SkeletonBlock key={width} width={width} height={14} />
            ))}
          </View>
        </OptionFrame>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  option: { gap: spacing.lg, paddingVertical: spacing.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
