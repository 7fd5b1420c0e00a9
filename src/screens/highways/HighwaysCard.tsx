// The Highways In & Out card on Today; one line unless the user drives.

import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { Attribution } from '../../components/Attribution';
import { CollapsedCard } from '../../components/CollapsedCard';
import { Section } from '../../components/Section';
import { useNow } from '../../context/NowContext';
import { summarizeHighways } from '../../domain/highways/summarizeHighways';
import { describeFeedProblem } from '../../helpers/feedStatus';
import { useHighways } from '../../hooks/useHighways';
import { usePreferences } from '../../hooks/useUserData';
import { AdvisoryCard } from './AdvisoryCard';
import { HighwayStatusList } from './HighwayStatusList';

const TITLE = 'Highways in & out';

export function HighwaysCard(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { travelMode } = usePreferences();
  const highways = useHighways();
  const {
    advisories,
    advisoriesFeed,
    conditionsFeed,
    corridors,
    eventsFeed,
    perimeterClosures,
  } = highways;
  const openList = (): void => navigation.navigate('Highways');
  const attribution = conditionsFeed.status !== 'unavailable' && (
    <Attribution providerId="province" />
  );

  if (travelMode !== 'driver') {
    const failedFeed = [conditionsFeed, eventsFeed, advisoriesFeed].find(feed =>
      describeFeedProblem(feed, now)
    );
    return (
      <>
        <CollapsedCard
          icon={Route}
          title={TITLE}
          summary={summarizeHighways(
            corridors,
            perimeterClosures.length,
            advisories.length
          )}
          feed={failedFeed ?? conditionsFeed}
          onPress={openList}
        />
        {attribution}
      </>
    );
  }
  return (
    <Section title={TITLE} action={{ label: 'See all', onPress: openList }}>
      {advisories.map(advisory => (
        <AdvisoryCard
          key={advisory.id}
          advisory={advisory}
          onPress={openList}
        />
      ))}
      <HighwayStatusList highways={highways} />
      {attribution}
    </Section>
  );
}
