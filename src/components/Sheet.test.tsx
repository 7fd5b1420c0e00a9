import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { press } from '../../dev/testing/renderApp';
import { MapSheetProvider, useMapSheets } from '../context/MapSheetContext';
import { ThemeContext } from '../context/ThemeContext';
import { lightTheme } from '../theme/theme';
import { Button } from './Button';
import { Sheet } from './Sheet';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function SheetOpener() {
  const [isOpen, setIsOpen] = useState(false);
  const { sheetTop } = useMapSheets();
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Text>Sheet top: {sheetTop ?? 'none'}</Text>
      {isOpen && (
        <Sheet title="Layers" onClose={() => setIsOpen(false)}>
          <Text>Sheet content</Text>
        </Sheet>
      )}
    </>
  );
}

beforeEach(async () => {
  render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={METRICS}>
        <ThemeContext value={lightTheme}>
          <BottomSheetModalProvider>
            <MapSheetProvider minSheetTop={80}>
              <SheetOpener />
            </MapSheetProvider>
          </BottomSheetModalProvider>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
  await press('Open');
});

test('shows its content when mounted', () => {
  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
});

test('the Close button removes the content', async () => {
  await press('Close');
  expect(screen.queryByText('Sheet content')).toBeNull();
});

test('opens again after it was closed', async () => {
  await press('Close');
  await press('Open');
  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
});

test.each([
  [300, 531],
  [2000, 80],
])('content of height %d reports a top of %d to the map', (height, top) => {
  fireEvent(screen.getByLabelText('Layers'), 'layout', {
    nativeEvent: { layout: { height } },
  });
  expect(screen.getByText(`Sheet top: ${top}`)).toBeOnTheScreen();
});

test('reports no top to the map after it was closed', async () => {
  await press('Close');
  expect(screen.getByText('Sheet top: none')).toBeOnTheScreen();
});
