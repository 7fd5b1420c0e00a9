import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { createLocationProvider } from './locationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const PERMISSION_DENIED = 1;
const TIMEOUT = 3;

function queueFix(accuracy) {
  Geolocation.getCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess({ coords: { latitude: 49.88, longitude: -97.15, accuracy } })
  );
}

function queueError(code) {
  Geolocation.getCurrentPosition.mockImplementationOnce(
    (_onSuccess, onFailure) => onFailure({ code, PERMISSION_DENIED })
  );
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('the library never prompts by itself or tracks in the background', () => {
  createLocationProvider();

  expect(Geolocation.setRNConfiguration.mock.calls[0][0]).toMatchObject({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});

test.each([
  [35, false],
  [2000, true],
])('a fix accurate to %i m has isCoarse %s', async (accuracy, isCoarse) => {
  queueFix(accuracy);

  expect(await createLocationProvider().getCurrentPosition()).toEqual({
    status: 'located',
    fix: { lat: 49.88, lon: -97.15, isCoarse },
  });
});

test('a timed-out network fix is followed by a satellite fix', async () => {
  queueError(TIMEOUT);
  queueFix(10);

  await createLocationProvider().getCurrentPosition();

  expect(
    Geolocation.getCurrentPosition.mock.calls.map(([, , options]) => options)
  ).toMatchObject([
    { enableHighAccuracy: false, timeout: 8000 },
    { enableHighAccuracy: true, timeout: 8000 },
  ]);
});

test('two timeouts resolve as unavailable', async () => {
  queueError(TIMEOUT);
  queueError(TIMEOUT);

  expect(await createLocationProvider().getCurrentPosition()).toEqual({
    status: 'unavailable',
  });
});

describe('on iOS', () => {
  test('a position without permission resolves as denied', async () => {
    queueError(PERMISSION_DENIED);

    expect(await createLocationProvider().getCurrentPosition()).toEqual({
      status: 'denied',
    });
  });

  test('an accepted prompt resolves as granted', async () => {
    Geolocation.requestAuthorization.mockImplementationOnce(onSuccess =>
      onSuccess()
    );

    expect(await createLocationProvider().requestPermission()).toBe('granted');
  });

  test('a refused prompt resolves as denied', async () => {
    Geolocation.requestAuthorization.mockImplementationOnce(
      (_onSuccess, onFailure) => onFailure({ code: PERMISSION_DENIED })
    );

    expect(await createLocationProvider().requestPermission()).toBe('denied');
  });
});

describe('on Android', () => {
  const COARSE_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';
  let grantedPermissions;
  let prompt;

  beforeEach(() => {
    grantedPermissions = [];
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async name => grantedPermissions.includes(name));
    prompt = jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({});
  });

  test('a position without permission resolves as denied', async () => {
    expect(await createLocationProvider().getCurrentPosition()).toEqual({
      status: 'denied',
    });
  });

  test('choosing approximate location resolves as granted', async () => {
    prompt.mockImplementation(() => grantedPermissions.push(COARSE_PERMISSION));

    expect(await createLocationProvider().requestPermission()).toBe('granted');
  });

  test('a refused prompt resolves as denied', async () => {
    expect(await createLocationProvider().requestPermission()).toBe('denied');
  });

  test('an earlier approximate grant shows no second prompt', async () => {
    grantedPermissions = [COARSE_PERMISSION];

    await createLocationProvider().requestPermission();

    expect(prompt).not.toHaveBeenCalled();
  });
});
