// What the planner shows in place of itineraries.

import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import type { TripEnds } from '../../domain/transit/itinerary';
import type { TripPlanStatus } from '../../hooks/useTripPlan';
import { ItinerarySkeleton } from './ItinerarySkeleton';

type MessageStatus = Exclude<TripPlanStatus, 'planned' | 'loading'>;

interface Props {
  status: MessageStatus | 'loading';
  /** The end to ask for while `status` is `incomplete`. */
  missingEnd: keyof TripEnds;
  onRetry(): void;
}

export function TripPlanMessage({
  status,
  missingEnd,
  onRetry,
}: Props): ReactElement {
  const navigation = useNavigation();
  if (status === 'loading') {
    return <ItinerarySkeleton />;
  }

  const messages: Record<MessageStatus, ComponentProps<typeof EmptyState>> = {
    incomplete: {
      icon: BusFront,
      title: 'Plan a trip by bus',
      message:
        'Pegwise sends your start and destination to Winnipeg Transit, never their names.',
      action: {
        label:
          missingEnd === 'origin' ? 'Choose a start' : 'Choose a destination',
        onPress: () => navigation.navigate('TripEnd', { end: missingEnd }),
      },
    },
    same_point: {
      icon: MapPinCheck,
      title: 'Start and destination are the same',
      action: {
        label: 'Choose another destination',
        onPress: () => navigation.navigate('TripEnd', { end: 'destination' }),
      },
    },
    no_trip: {
      icon: RouteOff,
      tone: 'neutral',
      title: 'No trip found',
      message:
        'Buses may not run there at that time. Try another time, or a place nearer a main street.',
    },
    failed: {
      icon: RefreshCwOff,
      tone: 'watch',
      title: "Couldn't plan this trip",
      message: 'No plan came back from Winnipeg Transit.',
      action: { label: 'Try again', onPress: onRetry },
    },
    offline: {
      icon: WifiOff,
      tone: 'neutral',
      title: 'Needs connection',
      message: "Your trip will be planned when you're back online.",
    },
    unavailable: {
      icon: CloudOff,
      tone: 'neutral',
      title: 'Not available',
      message: "Trip planning isn't set up in this version of Pegwise.",
    },
  };
  return (
    <View aria-live="polite">
      <EmptyState {...messages[status]} />
    </View>
  );
}
