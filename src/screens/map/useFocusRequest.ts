// Carries out "Show on map": enables the item's layer and hands the item over.

import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { MapItem } from '../../domain/map/mapItem';
import { usePreferences, useUpdatePreferences } from '../../hooks/useUserData';
import type { TabParamList } from '../../navigation/types';

export function useFocusRequest(
  items: MapItem[],
  onFocus: (item: MapItem) => void
): void {
  const navigation =
    useNavigation<BottomTabNavigationProp<TabParamList, 'Map'>>();
  const focusId = useRoute<RouteProp<TabParamList, 'Map'>>().params?.focusId;
  const { mapLayers } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  // The request waits while the item's feed is loading.
  const requestedItem = items.find(item => item.id === focusId);

  const focusItem = useEffectEvent((item: MapItem) => {
    // Cleared, so that a second request for the same item is a change.
    navigation.setParams({ focusId: undefined });
    if (!mapLayers.includes(item.layer)) {
      updatePreferences({ mapLayers: [...mapLayers, item.layer] });
    }
    onFocus(item);
  });

  useEffect(() => {
    if (requestedItem) {
      focusItem(requestedItem);
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps -- This plugin version predates useEffectEvent, whose result is not a dependency.
  }, [requestedItem]);
}
