// Opens the place form on a saved place, a map point or a search result.

import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import type { Coordinates } from '../../domain/geometry/coordinates';
import type { GazetteerResult } from '../../domain/places/place';
import {
  toPointLocation,
  toResultLocation,
} from '../../domain/places/placeLocation';
import { suggestLabel } from '../../domain/places/placeRules';
import { useNearestAddress } from '../../hooks/useNearestAddress';
import { usePlaces, useUserData } from '../../hooks/useUserData';
import type { StackScreenProps } from '../../navigation/types';
import { PlaceForm } from './PlaceForm';

interface SavedPlaceProps {
  placeId: string;
  changedAddress?: GazetteerResult;
}

function SavedPlaceForm({
  placeId,
  changedAddress,
}: SavedPlaceProps): ReactElement {
  const navigation = useNavigation();
  const { places, preferences } = useUserData();
  // Held in state, so that the form outlives the deletion while it closes.
  const [place] = useState(() => places.find(({ id }) => id === placeId));

  if (!place) {
    return (
      <Screen>
        <EmptyState
          icon={MapPinOff}
          title="This place is no longer saved"
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  const { label, lat, lon, address, civicAddress } = place;
  return (
    <PlaceForm
      place={place}
      defaultValues={{
        label,
        location: { lat, lon, address, civicAddress },
        isHome: preferences.homePlaceId === placeId,
      }}
      changedAddress={changedAddress}
    />
  );
}

interface MapPointProps {
  point: Coordinates;
  changedAddress?: GazetteerResult;
}

function MapPointForm({ point, changedAddress }: MapPointProps): ReactElement {
  const { data: nearestAddress = null, isFetched } = useNearestAddress(point);
  if (!isFetched) {
    return (
      <Screen>
        <Card>
          <SkeletonRows rowCount={3} />
        </Card>
      </Screen>
    );
  }
  return (
    <PlaceForm
      defaultValues={{
        label: '',
        location: toPointLocation(point, nearestAddress),
        isHome: false,
      }}
      changedAddress={changedAddress}
    />
  );
}

export function PlaceFormScreen({
  route: { params },
}: StackScreenProps<'PlaceForm'>): ReactElement {
  const places = usePlaces();
  if ('placeId' in params) {
    return <SavedPlaceForm key={params.placeId} {...params} />;
  }
  if ('point' in params) {
    return <MapPointForm {...params} />;
  }
  const { searchResult, isHome, changedAddress } = params;
  return (
    <PlaceForm
      defaultValues={{
        label: suggestLabel(searchResult.label, isHome, places),
        location: toResultLocation(searchResult),
        isHome,
      }}
      changedAddress={changedAddress}
      // AddPlace is below the form, and closes with it.
      popCount={2}
    />
  );
}
