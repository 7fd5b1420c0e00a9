import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { mockAnimateToRegion } from '../../../../dev/testing/mapsMock';
import {
  MapSheetProvider,
  useReportSheetTop,
} from '../../../context/MapSheetContext';
import { GoogleMap } from './GoogleMap';

jest.mock('react-native-maps', () =>
  jest.requireActual('../../../../dev/testing/mapsMock')
);

const REGION = { lat: 49.9, lon: -97.1, latDelta: 0.02, lonDelta: 0.03 };
const mapRef = createRef();
const onRegionChange = jest.fn();

function SheetStandIn({ top }) {
  useReportSheetTop(top);
  return null;
}

const buildTree = sheetTop => (
  <MapSheetProvider minSheetTop={0}>
    <GoogleMap
      ref={mapRef}
      initialRegion={REGION}
      markers={[]}
      lines={[]}
      isInteractive
      onRegionChange={onRegionChange}
    />
    {sheetTop !== null && <SheetStandIn top={sheetTop} />}
  </MapSheetProvider>
);

const getMapView = () => screen.getByTestId('google-map');
const moveMap = () => act(() => mapRef.current.moveToRegion(REGION));
const openSheet = () => screen.rerender(buildTree(500));

function closeSheet() {
  screen.rerender(buildTree(null));
  act(() => jest.advanceTimersByTime(100));
}

beforeEach(() => {
  jest.useFakeTimers();
  render(buildTree(null));
  fireEvent(getMapView(), 'mapReady');
  fireEvent(getMapView(), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

test('is padded by the height that a sheet covers', () => {
  openSheet();
  expect(getMapView().props.mapPadding.bottom).toBe(260);
});

test('does not report its padded region', () => {
  openSheet();
  fireEvent(getMapView(), 'regionChangeComplete', { latitude: 49.9 });
  expect(onRegionChange).not.toHaveBeenCalled();
});

test('postpones a move until the padding is removed', () => {
  openSheet();
  moveMap();
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  closeSheet();
  expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
});

test('does not repeat an earlier move when a sheet closes', () => {
  moveMap();
  openSheet();
  closeSheet();
  expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
});
