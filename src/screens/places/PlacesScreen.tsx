// The user's home, other saved places and commutes.

import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import HousePlus from 'lucide-react-native/icons/house-plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import type { Place } from '../../domain/places/place';
import { MAX_PLACE_COUNT } from '../../domain/places/placeRules';
import { joinDetails } from '../../domain/text';
import { useReferencePosition } from '../../hooks/useReferencePosition';
import { useHomePlace, useUserData } from '../../hooks/useUserData';
import { spacing } from '../../theme/theme';
import { CommutesSection } from './CommutesSection';
import { PlaceRow } from './PlaceRow';
import { PlacesMap } from './PlacesMap';

export function PlacesScreen(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { places, preferences } = useUserData();
  const home = useHomePlace();
  const origin = useReferencePosition();
  const otherPlaces = places.filter(place => place.id !== home?.id);

  const addPlace = (): void => navigation.navigate('AddPlace');
  const renderRow = (place: Place): ReactElement => (
    <PlaceRow
      key={place.id}
      place={place}
      onPress={() => navigation.navigate('PlaceForm', { placeId: place.id })}
    />
  );

  return (
    <Screen initialChildCount={3}>
      <Card>
        <Touchable onPress={addPlace} style={styles.search}>
          <Search size={18} color={colors.secondaryText} />
          <AppText variant="listItem" tone="muted" style={styles.searchText}>
            Search to add a place
          </AppText>
        </Touchable>
      </Card>
      <Card>
        {places.length > 0 && (
          <PlacesMap places={places} homePlaceId={preferences.homePlaceId} />
        )}
        {home ? (
          renderRow(home)
        ) : (
          <ListRow
            leading={<IconTile icon={HousePlus} tone="accent" />}
            title="Set your home"
            subtitle="For pickup days and snow zone"
            hasChevron
            onPress={() => navigation.navigate('AddPlace', { isHome: true })}
          />
        )}
      </Card>
      {otherPlaces.length > 0 ? (
        <Section
          title="Saved places"
          action={{ label: 'Add', onPress: addPlace }}
        >
          <Card>
            <RowGroup>{otherPlaces.map(renderRow)}</RowGroup>
          </Card>
          <AppText variant="caption" tone="muted" isCentered>
            {joinDetails(
              `${places.length} of ${MAX_PLACE_COUNT} places`,
              `distances from ${origin.name}`
            )}
          </AppText>
        </Section>
      ) : (
        <Section title="Saved places">
          <Card>
            <EmptyState
              icon={Bookmark}
              title={home ? 'No other places yet' : 'No saved places yet'}
              message="Search for work, school or anywhere you go often, or press and hold on the map."
              action={{ label: 'Add a place', onPress: addPlace }}
            />
          </Card>
        </Section>
      )}
      <CommutesSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  searchText: { flex: 1 },
});
