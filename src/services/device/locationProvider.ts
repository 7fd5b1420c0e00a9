// Foreground location, through @react-native-community/geolocation.

import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/durations';
import type { LocationProvider, LocationResult } from '../appDependencies';

const FIX_TIMEOUT_MS = 8 * SECOND_MS;
const MAX_FIX_AGE_MS = MINUTE_MS;

// Approximate permission reports 2 km or worse on both platforms.
const COARSE_ACCURACY_METRES = 500;

const FINE_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';

// The precise and the approximate choice both grant the coarse permission.
function hasAndroidPermission(): Promise<boolean> {
  return PermissionsAndroid.check(COARSE_PERMISSION);
}

async function requestAndroidPermission(): Promise<boolean> {
  // After an approximate grant, a request would prompt for precise location.
  if (!(await hasAndroidPermission())) {
    await PermissionsAndroid.requestMultiple([
      FINE_PERMISSION,
      COARSE_PERMISSION,
    ]);
  }
  return hasAndroidPermission();
}

// A patch (patches/) makes the library call back when iOS shows no prompt.
function requestIosPermission(): Promise<boolean> {
  return new Promise(resolve =>
    Geolocation.requestAuthorization(
      () => resolve(true),
      () => resolve(false)
    )
  );
}

function requestFix(enableHighAccuracy: boolean): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'located',
          fix: {
            lat: coords.latitude,
            lon: coords.longitude,
            isCoarse: coords.accuracy > COARSE_ACCURACY_METRES,
          },
        }),
      ({ code, PERMISSION_DENIED }) =>
        resolve({
          status: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      {
        enableHighAccuracy,
        timeout: FIX_TIMEOUT_MS,
        maximumAge: MAX_FIX_AGE_MS,
      }
    )
  );
}

export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The library's Play services provider ignores `timeout`.
    locationProvider: 'android',
  });

  return {
    async requestPermission() {
      const isGranted = await (Platform.OS === 'android'
        ? requestAndroidPermission()
        : requestIosPermission());
      return isGranted ? 'granted' : 'denied';
    },
    async getCurrentPosition() {
      // Without permission, the library reports "no provider" on Android.
      if (Platform.OS === 'android' && !(await hasAndroidPermission())) {
        return { status: 'denied' };
      }
      // A network fix is quick and works indoors; satellites work offline.
      const result = await requestFix(false);
      return result.status === 'unavailable' ? requestFix(true) : result;
    },
  };
}
