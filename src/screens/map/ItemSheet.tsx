// The selected item's sheet. It is not modal, so the map stays usable above it.

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GrabHandle } from '../../components/GrabHandle';
import { IconButton } from '../../components/IconButton';
import { LOGO_CLEARANCE } from '../../components/logoClearance';
import { useTheme } from '../../context/ThemeContext';
import type { MapItem } from '../../domain/map/mapItem';
import { radii, spacing } from '../../theme/theme';
import { ItemDetails } from './ItemDetails';
import { MapItemRow } from './MapItemRow';

interface Props {
  item: MapItem;
  maxHeight: number;
  onClose(): void;
}

export function ItemSheet({ item, maxHeight, onClose }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <BottomSheet
      // Otherwise iOS reads the whole sheet as one element.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enablePanDownToClose
      detached
      bottomInset={LOGO_CLEARANCE}
      maxDynamicContentSize={maxHeight - LOGO_CLEARANCE}
      handleComponent={null}
      backgroundComponent={null}
      style={[styles.sheet, { backgroundColor: colors.card }]}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View role="dialog" aria-label={item.label} aria-live="polite">
          <GrabHandle />
          <View style={styles.header}>
            <View style={styles.row}>
              <MapItemRow item={item} />
            </View>
            <IconButton icon={X} label="Close" kind="plain" onPress={onClose} />
          </View>
          <View style={styles.details}>
            <ItemDetails item={item} />
          </View>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    marginHorizontal: spacing.sm,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, marginRight: -spacing.md },
  details: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
