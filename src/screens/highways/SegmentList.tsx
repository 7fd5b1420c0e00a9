// A highway's segments outward from the city, along a strip in their colours.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../context/NowContext';
import { useTheme } from '../../context/ThemeContext';
import {
  formatSegment,
  type Located,
} from '../../domain/highways/corridorReport';
import {
  classifyCondition,
  type HighwayCondition,
  type RoadStatus,
} from '../../domain/highways/roadCondition';
import { joinDetails } from '../../domain/text';
import { radii, spacing } from '../../theme/theme';
import { RoadStatusRow } from './RoadStatusRow';
import { formatReportTime, ROAD_TONES } from './roadStyles';

/** The provider's own words, except where the pill already says them. */
function describeSegment(
  { condition, secondaryConditions, visibility }: HighwayCondition,
  { label }: RoadStatus
): string {
  return joinDetails(
    condition.toLowerCase() !== label.toLowerCase() && condition,
    ...secondaryConditions,
    visibility && `Visibility ${visibility.toLowerCase()}`
  );
}

interface Props {
  segments: Located<HighwayCondition>[];
  /** False when the road may be closed, so that no segment reads green. */
  isOpen: boolean;
}

export function SegmentList({ segments, isOpen }: Props): ReactElement {
  const now = useNow();
  const { tones } = useTheme();
  return (
    <View style={styles.list}>
      {segments.map(({ item, distanceMetres }) => {
        const reported = classifyCondition(item);
        const status =
          reported.level === 'good' && !isOpen
            ? { ...reported, level: 'unknown' as const }
            : reported;
        const backgroundColor = tones[ROAD_TONES[status.level]].fill;
        return (
          <View key={item.id} accessible>
            <RoadStatusRow
              leading={<View style={[styles.strip, { backgroundColor }]} />}
              title={formatSegment(item)}
              status={status}
              detail={[
                describeSegment(item, status),
                joinDetails(
                  formatReportTime(item.updatedAt, now),
                  distanceMetres === null && 'Location not given'
                ),
              ]
                .filter(Boolean)
                .join('\n')}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.sm },
  strip: {
    width: 6,
    alignSelf: 'stretch',
    marginVertical: 2,
    borderRadius: radii.full,
  },
});
