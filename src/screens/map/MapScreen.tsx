// The Map tab: every located item on the dark map, with one panel at a time.

import { useNavigation } from '@react-navigation/native';
import uniqBy from 'lodash-es/uniqBy';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LOGO_CLEARANCE } from '../../components/logoClearance';
import { useDependencies } from '../../context/DependenciesContext';
import { useDisruptions } from '../../context/DisruptionsContext';
import { MapSheetProvider } from '../../context/MapSheetContext';
import type { Coordinates } from '../../domain/geometry/coordinates';
import { findExpansionViewport } from '../../domain/map/clustering';
import { listItemsInView, type MapItem } from '../../domain/map/mapItem';
import type { MapMarker } from '../../domain/map/mapScene';
import {
  frameItem,
  MAX_SHEET_HEIGHT_RATIO,
  revealItem,
} from '../../domain/map/selectionViewport';
import {
  buildViewport,
  unprojectFromWorld,
  zoomViewport,
} from '../../domain/map/viewport';
import { useDevicePosition } from '../../hooks/useDevicePosition';
import { useMapItems } from '../../hooks/useMapItems';
import { usePreferences } from '../../hooks/useUserData';
import { mapColors } from '../../theme/theme';
import { BackButtonHandler } from './BackButtonHandler';
import { ItemListSheet } from './ItemListSheet';
import { ItemSheet } from './ItemSheet';
import { LayerSheet } from './LayerSheet';
import { LocationDeniedSheet } from './LocationDeniedSheet';
import { MapControls } from './MapControls';
import { PointPicker } from './PointPicker';
import { useFocusRequest } from './useFocusRequest';
import { useMapScene } from './useMapScene';
import { useMapViewport } from './useMapViewport';
import { useRecentre } from './useRecentre';

const MIN_RECENTRE_ZOOM = 14;

type Panel =
  | { type: 'none' | 'layers' | 'in_view' | 'point_picker' | 'location_denied' }
  | { type: 'item'; itemId: string }
  | { type: 'cluster'; itemIds: string[] };

export function MapScreen(): ReactElement {
  const { MapRenderer } = useDependencies();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { mapLayers } = usePreferences();
  const { fix } = useDevicePosition();
  const { items: allItems, feedsByLayer } = useMapItems();
  const map = useMapViewport(useDisruptions().position);
  const { viewport, moveTo } = map;
  const [panel, setPanel] = useState<Panel>({ type: 'none' });

  const items = useMemo(
    () => allItems.filter(item => mapLayers.includes(item.layer)),
    [allItems, mapLayers]
  );
  const feeds = uniqBy(
    mapLayers.flatMap(layer => feedsByLayer[layer]),
    feed => feed.label
  );
  const selectedId = panel.type === 'item' ? panel.itemId : null;
  const selectedItem = items.find(item => item.id === selectedId);
  const itemsInView = listItemsInView(items, viewport);
  const scene = useMapScene(items, selectedId, viewport);
  const hasBottomPanel = Boolean(selectedItem) || panel.type === 'point_picker';

  const closePanel = (): void => setPanel({ type: 'none' });

  function focusItem(item: MapItem): void {
    setPanel({ type: 'item', itemId: item.id });
    moveTo(frameItem(item, viewport));
  }

  function openCluster(clusterItems: MapItem[]): void {
    const expansion = findExpansionViewport(clusterItems, viewport);
    if (!expansion) {
      setPanel({ type: 'cluster', itemIds: clusterItems.map(({ id }) => id) });
      return;
    }
    moveTo(expansion);
    if (selectedItem) {
      closePanel();
    }
  }

  function handleMarkerPress(marker: MapMarker): void {
    const markerItems = scene.itemsByMarkerId.get(marker.id) ?? [];
    const [item] = markerItems;
    if (marker.kind === 'cluster') {
      openCluster(markerItems);
    } else if (item) {
      setPanel({ type: 'item', itemId: item.id });
      moveTo(revealItem(item, viewport));
    }
  }

  function addPlace(point: Coordinates): void {
    closePanel();
    navigation.navigate('PlaceForm', { point });
  }

  const { isLocating, recentre } = useRecentre({
    centreOn: position =>
      moveTo(
        buildViewport(
          position,
          Math.max(viewport.zoom, MIN_RECENTRE_ZOOM),
          viewport
        )
      ),
    onDenied: () => setPanel({ type: 'location_denied' }),
  });
  useFocusRequest(allItems, focusItem);

  const listProps = { feeds, onSelect: focusItem, onClose: closePanel };
  return (
    <View onLayout={map.onLayout} style={styles.screen}>
      <MapSheetProvider minSheetTop={insets.top + LOGO_CLEARANCE}>
        <MapRenderer
          ref={map.mapRef}
          initialRegion={map.initialRegion}
          markers={scene.markers}
          lines={scene.lines}
          userPosition={fix}
          isInteractive
          onRegionChange={map.onRegionChange}
          onMarkerPress={handleMarkerPress}
          onPress={selectedItem && closePanel}
          onLongPress={addPlace}
        />
        <MapControls
          feeds={feeds}
          itemsInView={itemsInView}
          isLocating={isLocating}
          hasBottomControls={!hasBottomPanel}
          onOpenLayers={() => setPanel({ type: 'layers' })}
          onOpenList={() => setPanel({ type: 'in_view' })}
          onAddPlace={() => setPanel({ type: 'point_picker' })}
          onRecentre={recentre}
          onZoom={zoomDelta => moveTo(zoomViewport(viewport, zoomDelta))}
        />
        {hasBottomPanel && <BackButtonHandler onBack={closePanel} />}
        {selectedItem && (
          <ItemSheet
            item={selectedItem}
            maxHeight={viewport.height * MAX_SHEET_HEIGHT_RATIO}
            onClose={closePanel}
          />
        )}
        {panel.type === 'point_picker' && (
          <PointPicker
            onConfirm={() => addPlace(unprojectFromWorld(viewport.centre))}
            onCancel={closePanel}
          />
        )}
        {panel.type === 'in_view' && (
          <ItemListSheet {...listProps} title="In view" items={itemsInView} />
        )}
        {panel.type === 'cluster' && (
          <ItemListSheet
            {...listProps}
            title="At this spot"
            items={items.filter(item => panel.itemIds.includes(item.id))}
          />
        )}
        {panel.type === 'layers' && (
          <LayerSheet items={allItems} feeds={feeds} onClose={closePanel} />
        )}
        {panel.type === 'location_denied' && (
          <LocationDeniedSheet onClose={closePanel} />
        )}
      </MapSheetProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.land },
});
