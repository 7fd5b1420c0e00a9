// The search that starts a new place, or chooses the home.

import { StackActions, useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { KeyboardAwareView } from '../../components/KeyboardAwareView';
import { PlaceSearch } from '../../components/PlaceSearch';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useShowToast } from '../../context/ToastContext';
import type { GazetteerResult, Place } from '../../domain/places/place';
import {
  findPlaceAt,
  toResultLocation,
} from '../../domain/places/placeLocation';
import {
  MAX_PLACE_COUNT,
  PLACE_LIMIT_MESSAGE,
} from '../../domain/places/placeRules';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useUpdatePreferences, usePlaces } from '../../hooks/useUserData';
import type { StackScreenProps } from '../../navigation/types';
import { PlaceRow } from './PlaceRow';

export function AddPlaceScreen({
  route,
}: StackScreenProps<'AddPlace'>): ReactElement {
  const isHome = route.params?.isHome ?? false;
  const navigation = useNavigation();
  const showToast = useShowToast();
  const updatePreferences = useUpdatePreferences();
  const places = usePlaces();

  const setHome = useExclusiveAction(async (place: Place) => {
    if (await updatePreferences({ homePlaceId: place.id })) {
      navigation.goBack();
    }
  });

  function selectResult(searchResult: GazetteerResult): void {
    const savedPlace = findPlaceAt(places, toResultLocation(searchResult));
    if (!savedPlace) {
      navigation.navigate('PlaceForm', { searchResult, isHome });
    } else if (isHome) {
      setHome.run(savedPlace);
    } else {
      showToast(`Already saved as “${savedPlace.label}”.`);
      navigation.dispatch(
        StackActions.replace('PlaceForm', { placeId: savedPlace.id })
      );
    }
  }

  const homeChoices =
    isHome && places.length > 0 ? (
      <Section title="Or use a saved place">
        <Card>
          <RowGroup>
            {places.map(place => (
              <PlaceRow
                key={place.id}
                place={place}
                onPress={() => setHome.run(place)}
              />
            ))}
          </RowGroup>
        </Card>
      </Section>
    ) : undefined;

  if (places.length >= MAX_PLACE_COUNT) {
    return (
      <Screen>
        <EmptyState
          icon={Bookmark}
          tone="caution"
          title="Your list is full"
          message={PLACE_LIMIT_MESSAGE}
          action={{
            label: 'Manage places',
            onPress: () => navigation.dispatch(StackActions.popTo('Places')),
          }}
        />
        {homeChoices}
      </Screen>
    );
  }
  return (
    <KeyboardAwareView>
      <PlaceSearch
        label={isHome ? 'Home address' : 'Search for a place'}
        placeholder={isHome ? 'Your address' : 'Address or place'}
        emptyQueryContent={homeChoices}
        onSelect={selectResult}
      />
    </KeyboardAwareView>
  );
}
