// The five nearest disruptions within 2 km that match the travel mode.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Attribution } from '../../components/Attribution';
import { Card } from '../../components/Card';
import { DisruptionRow } from '../../components/DisruptionRow';
import { FeedStatusNotes } from '../../components/FeedStatusNotes';
import { NoDisruptions } from '../../components/NoDisruptions';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useDisruptions } from '../../context/DisruptionsContext';
import { useNow } from '../../context/NowContext';
import { selectNearby } from '../../domain/disruptions/ranking';
import { describeUnlocated } from '../../domain/disruptions/unlocated';
import type { FeedState } from '../../hooks/useFeed';
import { usePreferences } from '../../hooks/useUserData';

const MAX_ROW_COUNT = 5;

interface Props {
  /** The feeds that score for the mode; all must be current to reassure. */
  scoringFeeds: FeedState[];
}

export function NearbyCard({ scoringFeeds }: Props): ReactElement {
  const navigation = useNavigation();
  const { travelMode } = usePreferences();
  const { feedsByMode, position, ranked } = useDisruptions();
  const items = selectNearby(ranked, travelMode).slice(0, MAX_ROW_COUNT);
  const unlocatedText = describeUnlocated(ranked, travelMode, useNow());

  return (
    <Section
      title="Nearby"
      action={{
        label: 'See all',
        onPress: () => navigation.navigate('Tabs', { screen: 'Closures' }),
      }}
    >
      <Card>
        {items.length > 0 ? (
          <>
            <RowGroup>
              {items.map(item => (
                <DisruptionRow key={item.disruption.id} item={item} />
              ))}
            </RowGroup>
            <FeedStatusNotes feeds={feedsByMode[travelMode]} />
          </>
        ) : (
          <NoDisruptions
            feeds={feedsByMode[travelMode]}
            requiredFeeds={scoringFeeds}
            title={
              unlocatedText
                ? 'Nothing found within 2 km'
                : 'Nothing in your way right now'
            }
            message={
              unlocatedText
                ? `The full list has ${unlocatedText}.`
                : `No disruptions within 2 km of ${position.name}.`
            }
          />
        )}
      </Card>
      {items.some(item => item.disruption.source === 'province') && (
        <Attribution providerId="province" />
      )}
    </Section>
  );
}
