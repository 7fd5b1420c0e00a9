// A modal bottom sheet, sized to its content. Mount it to open it; it calls
// `onClose` when dismissed. Text fields belong on stack screens instead.

import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useMapSheets, useReportSheetTop } from '../context/MapSheetContext';
import { ThemeContext, useTheme } from '../context/ThemeContext';
import { useBackButton } from '../hooks/useBackButton';
import { radii, spacing } from '../theme/theme';
import { AppText } from './AppText';
import { GRAB_HANDLE_HEIGHT, GrabHandle } from './GrabHandle';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

export function Sheet({ title, onClose, children }: Props): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const frame = useSafeAreaFrame();
  const [contentHeight, setContentHeight] = useState(0);
  const topInset = Math.max(insets.top, useMapSheets().minSheetTop);
  useReportSheetTop(
    Math.max(topInset, frame.height - contentHeight - GRAB_HANDLE_HEIGHT)
  );
  useBackButton(true, onClose);

  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    sheet?.present();
    // Unmounting alone leaves a sheet that has not animated yet in its portal.
    return () => sheet?.dismiss();
  }, []);

  function handleDismiss(): void {
    // The exit animation outlives this component, and by its end the caller
    // may have opened another sheet.
    if (sheetRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      // Otherwise iOS reads the whole sheet as one element.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={topInset}
      backdropComponent={Backdrop}
      handleComponent={GrabHandle}
      backgroundComponent={null}
      style={[styles.sheet, { backgroundColor: theme.colors.background }]}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        {/* The content renders in a portal, outside the caller's theme. */}
        <ThemeContext value={theme}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onLayout={event =>
              setContentHeight(event.nativeEvent.layout.height)
            }
            style={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            <View style={styles.header}>
              <AppText variant="section" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
            {children}
          </View>
        </ThemeContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.hero, borderTopRightRadius: radii.hero },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, paddingHorizontal: spacing.xs },
});
