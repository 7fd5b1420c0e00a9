// The icon of each travel mode.

import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import BusFront from 'lucide-react-native/icons/bus-front';
import CarFront from 'lucide-react-native/icons/car-front';
import Footprints from 'lucide-react-native/icons/footprints';
import type { TravelMode } from '../domain/travelMode';

export const TRAVEL_MODE_ICONS: Record<TravelMode, LucideIcon> = {
  driver: CarFront,
  transit: BusFront,
  cyclist: Bike,
  walker: Footprints,
};
