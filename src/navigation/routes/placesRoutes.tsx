// The screens for saved places.

import type { Coordinates } from '../../domain/geometry/coordinates';
import type { GazetteerResult } from '../../domain/places/place';
import { AddPlaceScreen } from '../../screens/places/AddPlaceScreen';
import { ChangeAddressScreen } from '../../screens/places/ChangeAddressScreen';
import { PlaceFormScreen } from '../../screens/places/PlaceFormScreen';
import { PlacesScreen } from '../../screens/places/PlacesScreen';
import { Stack } from '../navigators';

export type PlacesParamList = {
  Places: undefined;
  /** Search, then name the result. `isHome` also makes it the home. */
  AddPlace: { isHome?: boolean } | undefined;
  /** Edits `placeId`, or saves a point on the map or AddPlace's result. */
  PlaceForm: (
    | { placeId: string }
    | { point: Coordinates }
    | { searchResult: GazetteerResult; isHome: boolean }
  ) & {
    /** Set by ChangeAddress when it returns to the form. */
    changedAddress?: GazetteerResult;
  };
  ChangeAddress: undefined;
};

export const placesScreens = (
  <>
    <Stack.Screen name="Places" component={PlacesScreen} />
    <Stack.Screen
      name="AddPlace"
      component={AddPlaceScreen}
      options={({ route }) => ({
        title: route.params?.isHome ? 'Set your home' : 'Add a place',
      })}
    />
    <Stack.Screen
      name="PlaceForm"
      component={PlaceFormScreen}
      options={({ route }) => ({
        title: 'placeId' in route.params ? 'Edit place' : 'New place',
      })}
    />
    <Stack.Screen
      name="ChangeAddress"
      component={ChangeAddressScreen}
      options={{ title: 'Change address' }}
    />
  </>
);
