import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { buildMapProps } from '../../../../dev/testing/mapBuilders';
import { mockAnimateToRegion } from '../../../../dev/testing/mapsMock';
import { ThemeContext } from '../../../context/ThemeContext';
import { lightTheme } from '../../../theme/theme';
import { createMapRenderer } from './createMapRenderer';

jest.mock('react-native-maps', () =>
  jest.requireActual('../../../../dev/testing/mapsMock')
);

const REGION = { lat: 49.9, lon: -97.1, latDelta: 0.02, lonDelta: 0.03 };
const GOOGLE_REGION = {
  latitude: 49.9,
  longitude: -97.1,
  latitudeDelta: 0.02,
  longitudeDelta: 0.03,
};
const CLUSTER = {
  id: 'a',
  kind: 'cluster',
  count: 3,
  label: 'Group',
  lat: 49.9,
  lon: -97.1,
};
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 760 } } };

function renderMap({ apiKey = 'key', ...overrides } = {}) {
  const MapRenderer = createMapRenderer(apiKey);
  const props = buildMapProps({
    initialRegion: REGION,
    markers: [CLUSTER],
    ...overrides,
  });
  const buildTree = changes => (
    <GestureHandlerRootView>
      <ThemeContext value={lightTheme}>
        <MapRenderer {...props} {...changes} />
      </ThemeContext>
    </GestureHandlerRootView>
  );
  render(buildTree());
  return { ...props, update: changes => screen.rerender(buildTree(changes)) };
}

const queryGoogleMap = () =>
  screen.queryByTestId('google-map', { includeHiddenElements: true });
const queryOfflineMarker = () =>
  screen.queryByRole('button', { name: 'Group' });
const getGoogleMarker = () => screen.UNSAFE_getByType('Marker');
const emitMapEvent = (name, payload) =>
  act(() => queryGoogleMap().props[name](payload));
const setOnline = isOnline => act(() => onlineManager.setOnline(isOnline));

function renderLoadedMap(overrides) {
  const props = renderMap(overrides);
  emitMapEvent('onMapLoaded');
  return props;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockAnimateToRegion.mockClear();
  onlineManager.setOnline(true);
});
afterEach(() => jest.useRealTimers());

describe('the choice of map', () => {
  test.each([null, '', ' '])('the key %j never mounts MapView', apiKey => {
    renderMap({ apiKey });
    expect(queryGoogleMap()).toBeNull();
    expect(queryOfflineMarker()).toBeOnTheScreen();
  });

  test('the offline map shows the pins while there are no tiles', () => {
    renderMap();
    expect(queryOfflineMarker()).toBeOnTheScreen();
  });

  test("Google's map takes over when its tiles load, also offline", () => {
    setOnline(false);
    renderLoadedMap();
    expect(queryOfflineMarker()).toBeNull();
    expect(getGoogleMarker().props.coordinate).toEqual({
      latitude: 49.9,
      longitude: -97.1,
    });
  });

  test('a loaded map stays through a loss of connection', () => {
    renderLoadedMap();
    const loadedMap = queryGoogleMap();
    setOnline(false);
    setOnline(true);
    expect(queryGoogleMap() === loadedMap).toBe(true);
  });

  test("reconnecting tries Google again at the offline map's region", () => {
    setOnline(false);
    const { ref } = renderMap();
    act(() => ref.current.moveToRegion({ ...REGION, lon: -97.3 }));
    setOnline(true);
    expect(queryGoogleMap().props.initialRegion.longitude).toBeCloseTo(-97.3);
  });
});

describe("Google's map", () => {
  test('uses the Google provider and the dark style', () => {
    renderLoadedMap();
    expect(queryGoogleMap().props).toMatchObject({
      provider: 'google',
      userInterfaceStyle: 'dark',
      liteMode: undefined,
    });
    expect(queryGoogleMap().props.customMapStyle[0].stylers).toEqual([
      { color: '#16181D' },
    ]);
  });

  test('is lite and still when small', () => {
    renderLoadedMap({ isInteractive: false });
    expect(queryGoogleMap().props).toMatchObject({
      liteMode: true,
      scrollEnabled: false,
      zoomEnabled: false,
    });
  });

  test('fits its initial region again once it is ready and laid out', () => {
    renderLoadedMap();
    emitMapEvent('onMapReady');
    fireEvent(queryGoogleMap(), 'layout', LAYOUT_EVENT);
    expect(mockAnimateToRegion.mock.calls).toEqual([[GOOGLE_REGION, 200]]);
  });

  test('postpones a move until it is ready and laid out', () => {
    const { ref } = renderLoadedMap();
    act(() => ref.current.moveToRegion({ ...REGION, lon: -97.3 }));
    emitMapEvent('onMapReady');
    expect(mockAnimateToRegion).not.toHaveBeenCalled();
    fireEvent(queryGoogleMap(), 'layout', LAYOUT_EVENT);
    expect(mockAnimateToRegion.mock.calls).toEqual([
      [{ ...GOOGLE_REGION, longitude: -97.3 }, 200],
    ]);
  });

  test('reports its region when a move ends', () => {
    const { onRegionChange } = renderLoadedMap();
    emitMapEvent('onRegionChangeComplete', GOOGLE_REGION);
    expect(onRegionChange).toHaveBeenCalledWith(REGION);
  });

  test('reports the position of a long press', () => {
    const { onLongPress } = renderLoadedMap();
    emitMapEvent('onLongPress', {
      nativeEvent: { coordinate: { latitude: 49.8, longitude: -97.2 } },
    });
    expect(onLongPress).toHaveBeenCalledWith({ lat: 49.8, lon: -97.2 });
  });

  test("reports a marker's press as that alone", () => {
    const { onMarkerPress, onPress } = renderLoadedMap();
    fireEvent.press(getGoogleMarker());
    emitMapEvent('onPress', { nativeEvent: { action: 'marker-press' } });
    expect(onMarkerPress).toHaveBeenCalledWith(CLUSTER);
    expect(onPress).not.toHaveBeenCalled();
  });

  test('draws a line in latitude and longitude', () => {
    renderLoadedMap({
      lines: [{ id: 'a', color: 'red', coordinates: [[-97.2, 49.8]] }],
    });
    expect(screen.UNSAFE_getByType('Polyline').props.coordinates).toEqual([
      { latitude: 49.8, longitude: -97.2 },
    ]);
  });
});

describe('a Google marker', () => {
  function finishDrawing() {
    fireEvent(screen.getByText('3'), 'layout', LAYOUT_EVENT);
    act(() => jest.advanceTimersByTime(300));
  }

  test('stops redrawing after its layout', () => {
    renderLoadedMap();
    finishDrawing();
    expect(getGoogleMarker().props.tracksViewChanges).toBe(false);
  });

  test('is drawn again when its count changes', () => {
    const { update } = renderLoadedMap();
    finishDrawing();
    update({ markers: [{ ...CLUSTER, count: 4 }] });
    expect(getGoogleMarker().props.tracksViewChanges).toBe(true);
  });
});
