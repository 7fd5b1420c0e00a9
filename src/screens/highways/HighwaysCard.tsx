// The Highways In & Out card on Today; one line unless the user drives.

import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { Attribution } from '../../components/Attribution';
import { CollapsedCard } from '../../components/CollapsedCard';
import { Section } from '../../components/Section';
import {
  describeWorstDisruption,
  summarizeHighways,
} from '../../domain/highways/summarizeHighways';
import { useHighways } from '../../hooks/useHighways';
import { usePreferences } from '../../hooks/useUserData';
import { AdvisoryCard } from './AdvisoryCard';
import { HighwayStatusList } from './HighwayStatusList';

/** No-break spaces keep "in & out" on one line with large text. */
const TITLE = 'Highways in\u00A0&\u00A0out';

export function HighwaysCard(): ReactElement {
  const navigation = useNavigation();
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
    const hasDisruption =
      describeWorstDisruption(
        corridors,
        perimeterClosures.length,
        advisories.length
      ) !== false;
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
          hasDisruption={hasDisruption}
          feeds={[conditionsFeed, eventsFeed, advisoriesFeed]}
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
