// What the user must do before pickups can be shown, for the screen and the
// Today card.

import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import { useHomePlace } from '../../hooks/useUserData';

interface CollectionPrompt {
  icon: LucideIcon;
  title: string;
  message: string;
  action: { label: string; onPress(): void };
}

/** Returns null when the home has an exact address. */
export function useCollectionPrompt(): CollectionPrompt | null {
  const navigation = useNavigation();
  const home = useHomePlace();
  if (!home) {
    return {
      icon: House,
      title: 'When is your pickup?',
      message: 'Set your home to see garbage, recycling and yard waste days.',
      action: {
        label: 'Set your home',
        onPress: () => navigation.navigate('AddPlace', { isHome: true }),
      },
    };
  }
  if (!home.civicAddress) {
    return {
      icon: MapPinHouse,
      title: 'Confirm your address',
      message: 'Pickup days can differ along a street, so add a house number.',
      action: {
        label: 'Choose an address',
        onPress: () => navigation.navigate('PlaceForm', { placeId: home.id }),
      },
    };
  }
  return null;
}
