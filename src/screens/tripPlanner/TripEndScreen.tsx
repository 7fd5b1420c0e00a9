// Chooses a trip's origin or destination: the device's position, a saved place
// or a search result.

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import Bookmark from 'lucide-react-native/icons/bookmark';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { KeyboardAwareView } from '../../components/KeyboardAwareView';
import { ListRow } from '../../components/ListRow';
import { PlaceSearch } from '../../components/PlaceSearch';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { NamedPoint } from '../../domain/places/place';
import { useUserData } from '../../hooks/useUserData';
import type {
  RootStackParamList,
  StackScreenProps,
} from '../../navigation/types';
import { CurrentLocationRow } from './CurrentLocationRow';

export function TripEndScreen({
  route,
}: StackScreenProps<'TripEnd'>): ReactElement {
  const navigation =
    useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { places, preferences } = useUserData();
  const { end } = route.params;

  function selectPoint({ label, lat, lon }: NamedPoint): void {
    const params = { [end]: { label, lat, lon } };
    navigation.popTo('TripPlanner', params, { merge: true });
  }

  return (
    <KeyboardAwareView>
      <PlaceSearch
        label={
          end === 'origin' ? 'Search for a start' : 'Search for a destination'
        }
        placeholder="Address or stop"
        onSelect={selectPoint}
        emptyQueryContent={
          <>
            <Card>
              <CurrentLocationRow onSelect={selectPoint} />
            </Card>
            {places.length > 0 && (
              <Section title="Saved places">
                <Card>
                  <RowGroup>
                    {places.map(place => (
                      <ListRow
                        key={place.id}
                        leading={
                          <IconTile
                            icon={
                              place.id === preferences.homePlaceId
                                ? House
                                : Bookmark
                            }
                          />
                        }
                        title={place.label}
                        subtitle={place.address}
                        onPress={() => selectPoint(place)}
                      />
                    ))}
                  </RowGroup>
                </Card>
              </Section>
            )}
          </>
        }
      />
    </KeyboardAwareView>
  );
}
