import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library looks up its native module on import.
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
};
const { createNetworkMonitor } = jest.requireActual('./networkMonitor');

function emitNativeState(type, isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type,
    isConnected,
  });
}

let reportedStates;
let unsubscribe;

beforeEach(async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  reportedStates = [];
  await new Promise(resolve => {
    unsubscribe = createNetworkMonitor().subscribe(isOnline => {
      reportedStates.push(isOnline);
      setImmediate(resolve);
    });
  });
});

afterEach(() => unsubscribe());

test('a subscriber receives the current state', () => {
  expect(reportedStates).toEqual([true]);
});

test('losing and regaining the connection are both reported', () => {
  emitNativeState('none', false);
  emitNativeState('wifi', true);

  expect(reportedStates).toEqual([true, false, true]);
});

test('a change from Wi-Fi to cellular is not reported', () => {
  emitNativeState('cellular', true);

  expect(reportedStates).toEqual([true]);
});

test('an unknown state is not reported as offline', () => {
  emitNativeState('unknown', null);

  expect(reportedStates).toEqual([true]);
});

test('nothing is reported after unsubscribing', () => {
  unsubscribe();
  emitNativeState('none', false);

  expect(reportedStates).toEqual([true]);
});

test('no reachability request leaves the phone', () => {
  expect(fetch).not.toHaveBeenCalled();
});
