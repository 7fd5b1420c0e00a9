// The Trip Planner: a map, the trip's two ends above it, and the options below.

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { LightStatusBar } from '../../components/LightStatusBar';
import { LOGO_CLEARANCE } from '../../components/logoClearance';
import { MapSheetProvider } from '../../context/MapSheetContext';
import type { Itinerary } from '../../domain/transit/itinerary';
import { useDefaultOrigin } from '../../hooks/useDefaultOrigin';
import { useTripPlan } from '../../hooks/useTripPlan';
import type {
  RootStackParamList,
  StackScreenProps,
} from '../../navigation/types';
import { mapColors, spacing } from '../../theme/theme';
import { DepartureControl } from './DepartureControl';
import { ItineraryList } from './ItineraryList';
import { NoticeButton } from './NoticeButton';
import { TripEndsCard } from './TripEndsCard';
import { TripMap } from './TripMap';
import { TripPlanMessage } from './TripPlanMessage';
import { TripSheet } from './TripSheet';

const SHEET_HEIGHT_RATIO = 0.56;
/** The height of the card at the default text size, until it is measured. */
const INITIAL_CARD_HEIGHT = 97;

export function TripPlannerScreen({
  route: { params },
}: StackScreenProps<'TripPlanner'>): ReactElement {
  const navigation =
    useNavigation<
      NativeStackNavigationProp<RootStackParamList, 'TripPlanner'>
    >();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const defaultOrigin = useDefaultOrigin();
  const [departAt, setDepartAt] = useState<number | null>(null);
  const [chosenItinerary, setChosenItinerary] = useState<Itinerary>();
  const [cardHeight, setCardHeight] = useState(INITIAL_CARD_HEIGHT);

  const origin = params?.origin === undefined ? defaultOrigin : params.origin;
  const destination = params?.destination ?? null;
  const { status, itineraries, hasReplanFailed, replan } = useTripPlan(
    origin,
    destination,
    departAt
  );
  const selectedItinerary =
    itineraries.find(itinerary => itinerary === chosenItinerary) ??
    itineraries[0];

  const cardTop = insets.top + spacing.sm;
  const cardBottom = cardTop + cardHeight + spacing.sm;
  const sheetHeight = Math.round(frame.height * SHEET_HEIGHT_RATIO);

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View
        style={[styles.card, { top: cardTop }]}
        onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
      >
        <TripEndsCard
          origin={origin}
          destination={destination}
          onSwap={() =>
            navigation.setParams({ origin: destination, destination: origin })
          }
        />
      </View>
      <MapSheetProvider minSheetTop={cardTop + cardHeight + LOGO_CLEARANCE}>
        <TripMap
          origin={origin}
          destination={destination}
          itinerary={selectedItinerary}
          height={frame.height - sheetHeight}
          coveredHeight={cardBottom}
        />
        <TripSheet
          height={sheetHeight}
          shouldFitContent={status !== 'planned' && status !== 'loading'}
          control={
            <DepartureControl departAt={departAt} onChange={setDepartAt} />
          }
        >
          {hasReplanFailed && (
            <NoticeButton
              icon={RefreshCwOff}
              tone="watch"
              text="Couldn't update these trips. Tap to try again."
              onPress={replan}
            />
          )}
          {status === 'planned' ? (
            <ItineraryList
              itineraries={itineraries}
              selectedItinerary={selectedItinerary}
              destinationLabel={destination?.label ?? ''}
              onSelect={setChosenItinerary}
              onLeaveNow={departAt === null ? replan : () => setDepartAt(null)}
            />
          ) : (
            <TripPlanMessage
              status={status}
              missingEnd={destination ? 'origin' : 'destination'}
              onRetry={replan}
            />
          )}
        </TripSheet>
      </MapSheetProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.land },
  card: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    zIndex: 1,
  },
});
