// The saved commutes on the Places screen.

import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TRAVEL_MODE_ICONS } from '../../components/travelModeIcons';
import { joinDetails } from '../../domain/text';
import { TRAVEL_MODE_LABELS } from '../../domain/travelMode';
import { useUserData } from '../../hooks/useUserData';

export function CommutesSection(): ReactElement {
  const navigation = useNavigation();
  const { commutes, places } = useUserData();
  const addCommute = (): void => navigation.navigate('CommuteForm');
  const getPlaceLabel = (placeId: string): string | undefined =>
    places.find(place => place.id === placeId)?.label;

  if (commutes.length === 0) {
    return (
      <Section title="Commutes">
        <Card>
          <EmptyState
            icon={Route}
            title="No commutes yet"
            message="Join two places to see what's in the way between them."
            action={{ label: 'Add a commute', onPress: addCommute }}
          />
        </Card>
      </Section>
    );
  }
  return (
    <Section title="Commutes" action={{ label: 'Add', onPress: addCommute }}>
      <Card>
        <RowGroup>
          {commutes.map(({ id, label, mode, originPlaceId, destPlaceId }) => (
            <ListRow
              key={id}
              leading={<IconTile icon={TRAVEL_MODE_ICONS[mode]} />}
              title={label}
              subtitle={joinDetails(
                `${getPlaceLabel(originPlaceId)} to ${getPlaceLabel(destPlaceId)}`,
                TRAVEL_MODE_LABELS[mode]
              )}
              hasChevron
              onPress={() =>
                navigation.navigate('CommuteForm', { commuteId: id })
              }
            />
          ))}
        </RowGroup>
      </Card>
    </Section>
  );
}
