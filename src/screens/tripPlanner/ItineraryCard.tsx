// One trip option: its routes, times and warnings, and its steps when selected.

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconLine } from '../../components/IconLine';
import { RouteBadge } from '../../components/RouteBadge';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../context/NowContext';
import { useTheme } from '../../context/ThemeContext';
import type { Disruption } from '../../domain/disruptions/disruption';
import { joinDetails } from '../../domain/text';
import {
  buildTimeline,
  describeDays,
  formatDuration,
  formatTimeRange,
} from '../../domain/transit/describeItinerary';
import { isRide, type Itinerary } from '../../domain/transit/itinerary';
import { spacing } from '../../theme/theme';
import { NoticeButton } from './NoticeButton';
import { OptionFrame } from './OptionFrame';
import { StepTimeline } from './StepTimeline';

interface Props {
  itinerary: Itinerary;
  warnings: Disruption[];
  destinationLabel: string;
  isSelected: boolean;
  onSelect(): void;
}

export function ItineraryCard({
  itinerary,
  warnings,
  destinationLabel,
  isSelected,
  onSelect,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const dayNote = describeDays(itinerary, useNow());
  const rides = itinerary.steps.filter(isRide);
  const duration = formatDuration(itinerary);
  const timeRange = formatTimeRange(itinerary);
  const routeNames =
    rides.map(ride => `Route ${ride.routeId}`).join(', then ') || 'Walk only';
  // The selected option shows its times in the steps, which leaves room here.
  const shownSteps =
    rides.length === 0 || (isSelected && rides.length <= 2)
      ? itinerary.steps.filter(step => step.type !== 'transfer')
      : rides;

  return (
    <OptionFrame isSelected={isSelected}>
      <Touchable
        aria-label={`${routeNames}, ${timeRange}, ${duration}`}
        aria-expanded={isSelected}
        onPress={() => onSelect()}
        style={styles.summary}
      >
        <View style={styles.steps}>
          {shownSteps.map((step, index) => (
            <Fragment key={index}>
              {index > 0 && (
                <ChevronRight size={14} color={colors.secondaryText} />
              )}
              {isRide(step) ? (
                <RouteBadge routeId={step.routeId} />
              ) : (
                <Footprints size={18} color={colors.secondaryText} />
              )}
            </Fragment>
          ))}
          {rides.length === 0 && (
            <AppText variant="rowTitle" style={styles.walkOnly}>
              {routeNames}
            </AppText>
          )}
        </View>
        <View style={styles.times}>
          {!isSelected && (
            <AppText variant="secondary" tone="muted" isTabular>
              {timeRange}
            </AppText>
          )}
          <AppText variant="section" isTabular>
            {duration}
          </AppText>
        </View>
      </Touchable>
      {dayNote && <IconLine icon={Moon} text={dayNote} style={styles.note} />}
      {warnings.length > 0 && (
        <View style={styles.warnings}>
          {warnings.map(({ id, title, summary }) => (
            <NoticeButton
              key={id}
              icon={TriangleAlert}
              tone="caution"
              text={joinDetails(title, summary)}
              onPress={() =>
                navigation.navigate('DisruptionDetail', { disruptionId: id })
              }
            />
          ))}
        </View>
      )}
      {isSelected && (
        <StepTimeline entries={buildTimeline(itinerary, destinationLabel)} />
      )}
    </OptionFrame>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
  },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  walkOnly: { marginLeft: spacing.xs },
  note: { paddingBottom: spacing.md },
  warnings: { gap: 2, marginTop: -spacing.xs, paddingBottom: spacing.sm },
});
