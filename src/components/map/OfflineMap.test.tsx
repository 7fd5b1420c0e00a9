import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { buildMapProps } from '../../../dev/testing/mapBuilders';
import { ThemeContext } from '../../context/ThemeContext';
import { lightTheme } from '../../theme/theme';
import { OfflineMap } from './OfflineMap';

// Without a layout event the map is 390 by 760, so a pixel is 0.0001° wide.
const REGION = { lat: 49.9, lon: -97.1, latDelta: 0.001, lonDelta: 0.039 };
const MARKER = {
  id: 'a',
  kind: 'full_closure',
  label: 'Langside St',
  lat: 49.9,
  lon: -97.1,
};

function renderMap(overrides = {}) {
  const props = buildMapProps({
    initialRegion: REGION,
    markers: [MARKER],
    ...overrides,
  });
  render(
    <GestureHandlerRootView>
      <ThemeContext value={lightTheme}>
        <OfflineMap {...props} />
      </ThemeContext>
    </GestureHandlerRootView>
  );
  return props;
}

const performGesture = (testId, events) =>
  act(async () => fireGestureHandler(getByGestureTestId(testId), events));

const getLastRegion = ({ onRegionChange }) => onRegionChange.mock.lastCall[0];

test('pressing a marker reports it', () => {
  const { onMarkerPress } = renderMap();
  fireEvent.press(screen.getByRole('button', { name: 'Langside St' }));
  expect(onMarkerPress).toHaveBeenCalledWith(MARKER);
});

test('a small map offers nothing to press', () => {
  renderMap({ isInteractive: false });
  expect(screen.queryByRole('button')).toBeNull();
});

test('moveToRegion brings a distant marker into view', () => {
  const { ref } = renderMap({ markers: [{ ...MARKER, lon: -97.3 }] });
  expect(screen.queryByRole('button')).toBeNull();
  act(() => ref.current.moveToRegion({ ...REGION, lon: -97.3 }));
  expect(screen.getByRole('button', { name: 'Langside St' })).toBeOnTheScreen();
});

test('dragging to the right moves the region west', async () => {
  const props = renderMap();
  await performGesture('map-drag', [
    { translationX: 0, velocityX: 0 },
    { translationX: 0, velocityX: 0 },
    { translationX: 100, velocityX: 0 },
    { translationX: 100, velocityX: 0 },
  ]);
  expect(getLastRegion(props).lon).toBeCloseTo(-97.11, 5);
});

test('pinching to twice the size halves the region', async () => {
  const props = renderMap();
  await performGesture('map-pinch', [
    { scale: 1 },
    { scale: 1 },
    { scale: 2 },
    { scale: 2 },
  ]);
  expect(getLastRegion(props).lonDelta).toBeCloseTo(0.0195, 5);
});

test('a double tap zooms in by one level', async () => {
  const props = renderMap();
  await performGesture('map-double-tap', [
    { state: State.ACTIVE, x: 195, y: 380 },
  ]);
  expect(getLastRegion(props).lonDelta).toBeCloseTo(0.0195, 5);
});

test('a tap between the markers is reported', async () => {
  const { onPress } = renderMap();
  await performGesture('map-tap', [{ x: 10, y: 10 }]);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a long press reports the position under the finger', async () => {
  const { onLongPress } = renderMap();
  await performGesture('map-long-press', [
    { state: State.ACTIVE, x: 295, y: 380 },
  ]);
  expect(onLongPress).toHaveBeenCalledWith({
    lat: expect.closeTo(49.9, 5),
    lon: expect.closeTo(-97.09, 5),
  });
});
