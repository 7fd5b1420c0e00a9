// The planner's sheet. It stays open, and expands towards the floating card.

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {
  type ReactElement,
  type ReactNode,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../components/AppText';
import { GRAB_HANDLE_HEIGHT, GrabHandle } from '../../components/GrabHandle';
import { Touchable } from '../../components/Touchable';
import { useMapSheets, useReportSheetTop } from '../../context/MapSheetContext';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/theme';
import { EmergencyPlanNotice } from '../transit/EmergencyPlanNotice';

/** `animatedIndex` is ambiguous when the two snap points are equal. */
const MIN_SNAP_DISTANCE = 1;

interface Props {
  /** The height before the sheet is expanded. */
  height: number;
  /** Raises `height` until `children` fit, as far as the screen allows. */
  shouldFitContent: boolean;
  /** Shown beside the title. */
  control: ReactElement;
  children: ReactNode;
}

export function TripSheet({
  height,
  shouldFitContent,
  control,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const { minSheetTop } = useMapSheets();
  const fittedHeight = Math.min(
    GRAB_HANDLE_HEIGHT + headerHeight + contentHeight + insets.bottom,
    frame.height - minSheetTop - MIN_SNAP_DISTANCE
  );
  const restingHeight = shouldFitContent
    ? Math.max(height, fittedHeight)
    : height;
  const snapPoints = useMemo(() => [restingHeight, '100%'], [restingHeight]);
  useReportSheetTop(isExpanded ? minSheetTop : frame.height - restingHeight);
  const Chevron = isExpanded ? ChevronDown : ChevronUp;

  // `onChange` misses a drag that ends exactly on a snap point.
  const animatedIndex = useSharedValue(0);
  useAnimatedReaction(
    () => animatedIndex.get() > 0.5,
    (isAboveMiddle, wasAboveMiddle) => {
      if (isAboveMiddle !== (wasAboveMiddle ?? false)) {
        scheduleOnRN(setIsExpanded, isAboveMiddle);
      }
    },
    [animatedIndex]
  );

  return (
    <BottomSheet
      ref={sheetRef}
      // Otherwise iOS reads the whole sheet as one element.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      snapPoints={snapPoints}
      topInset={minSheetTop}
      enableDynamicSizing={false}
      handleComponent={null}
      backgroundComponent={null}
      style={[styles.sheet, { backgroundColor: colors.card }]}
      animatedIndex={animatedIndex}
    >
      <GrabHandle />
      <View
        style={styles.header}
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <Touchable
          aria-label={isExpanded ? 'Show the map' : 'Expand the trip options'}
          onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
          style={styles.title}
        >
          <AppText variant="section">By transit</AppText>
          <Chevron size={18} color={colors.secondaryText} />
        </Touchable>
        {control}
      </View>
      <BottomSheetScrollView>
        <View
          style={[styles.content, { marginBottom: insets.bottom + spacing.lg }]}
          onLayout={event => setContentHeight(event.nativeEvent.layout.height)}
        >
          <EmergencyPlanNotice />
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.hero, borderTopRightRadius: radii.hero },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
