// The buttons and notices that float over the map, dark in both themes.

import Layers from 'lucide-react-native/icons/layers';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { LOGO_CLEARANCE } from '../../components/logoClearance';
import { Touchable } from '../../components/Touchable';
import { useMapSheets } from '../../context/MapSheetContext';
import { ThemeContext } from '../../context/ThemeContext';
import { getItemSource, type MapItem } from '../../domain/map/mapItem';
import type { FeedState } from '../../hooks/useFeed';
import { useIsCompact } from '../../hooks/useIsCompact';
import { PROVIDERS } from '../../services/feeds/providers';
import {
  darkTheme,
  FLOATING_SHADOW,
  mapColors,
  MIN_TARGET_SIZE,
  radii,
  spacing,
} from '../../theme/theme';
import { MapStatus } from './MapStatus';
import { StatusBarScrim } from './StatusBarScrim';

interface Props {
  feeds: FeedState[];
  itemsInView: MapItem[];
  isLocating: boolean;
  /** False while a sheet or the point picker occupies the bottom edge. */
  hasBottomControls: boolean;
  onOpenLayers(): void;
  onOpenList(): void;
  onRecentre(): void;
  onAddPlace(): void;
  onZoom(zoomDelta: number): void;
}

export function MapControls(props: Props): ReactElement {
  const { feeds, itemsInView, isLocating, hasBottomControls, onZoom } = props;
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const { sheetTop } = useMapSheets();
  // The notices would cover the logo above a modal sheet, and on a small screen
  // the selected pin.
  const hasStatus = sheetTop === null && (hasBottomControls || !isCompact);
  const hasProvincialItem = itemsInView.some(
    item => getItemSource(item) === 'province'
  );
  const listLabel =
    itemsInView.length > 0 ? `List ${itemsInView.length} in view` : 'List';

  return (
    <ThemeContext value={darkTheme}>
      <StatusBarScrim />
      <View style={[styles.top, { top: insets.top + spacing.sm }]}>
        <View style={[styles.column, styles.status]}>
          {hasStatus && (
            <MapStatus feeds={feeds} onPress={props.onOpenLayers} />
          )}
        </View>
        <View style={styles.column}>
          <IconButton
            kind="floating"
            icon={Layers}
            label="Map layers"
            onPress={props.onOpenLayers}
          />
          <IconButton
            kind="floating"
            icon={LocateFixed}
            label="Show my location"
            isBusy={isLocating}
            onPress={props.onRecentre}
          />
        </View>
      </View>
      {hasBottomControls && (
        <View style={styles.bottom}>
          <Touchable
            aria-label={listLabel}
            onPress={props.onOpenList}
            style={[styles.capsule, styles.listButton]}
          >
            <List size={18} color={darkTheme.colors.text} />
            <AppText variant="label" isTabular style={styles.listLabel}>
              {isCompact ? 'List' : listLabel}
            </AppText>
          </Touchable>
          <View style={styles.column}>
            <IconButton
              kind="floating"
              icon={MapPinPlus}
              label="Add a place"
              onPress={props.onAddPlace}
            />
            <View style={styles.capsule}>
              <IconButton
                kind="plain"
                icon={Plus}
                label="Zoom in"
                onPress={() => onZoom(1)}
              />
              <IconButton
                kind="plain"
                icon={Minus}
                label="Zoom out"
                onPress={() => onZoom(-1)}
              />
            </View>
          </View>
        </View>
      )}
      {hasProvincialItem && (
        <AppText variant="tab" tone="muted" style={styles.credit}>
          {PROVIDERS.province.name} · OpenMB licence
        </AppText>
      )}
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  top: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  column: { gap: spacing.sm, pointerEvents: 'box-none' },
  status: { flex: 1 },
  bottom: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: LOGO_CLEARANCE,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  capsule: {
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: darkTheme.colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  listButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  listLabel: { flexShrink: 1 },
  credit: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.sm,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.sm,
    backgroundColor: mapColors.land,
  },
});
