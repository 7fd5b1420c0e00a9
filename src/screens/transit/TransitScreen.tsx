// Transit in detail: the saved routes, then every other reroute.

import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { Attribution } from '../../components/Attribution';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DisruptionRow } from '../../components/DisruptionRow';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { getOldestFetchTime } from '../../helpers/feedStatus';
import { useRefresh } from '../../hooks/useRefresh';
import { useTransitBriefing } from '../../hooks/useTransitBriefing';
import { EmergencyPlanNotice } from './EmergencyPlanNotice';
import { SavedRouteUpdates } from './SavedRouteUpdates';

export function TransitScreen(): ReactElement {
  const navigation = useNavigation();
  const briefing = useTransitBriefing();
  const { feeds, otherItems, savedRouteIds } = briefing;
  const hasSavedRoutes = savedRouteIds.length > 0;

  return (
    <Screen refresh={useRefresh()}>
      <OfflineBanner updatedAt={getOldestFetchTime(feeds)} />
      <EmergencyPlanNotice />
      <Button
        icon={Route}
        label="Plan a trip"
        onPress={() => navigation.navigate('TripPlanner')}
      />
      <Section
        title="Your routes"
        action={{
          label: 'Edit',
          onPress: () => navigation.navigate('SavedRoutes'),
        }}
      >
        <Card>
          <SavedRouteUpdates briefing={briefing} />
        </Card>
        {hasSavedRoutes && (
          <Notice
            icon={Info}
            text="Pegwise checks the next two buses at one stop in each direction, and reports cancellations and delays of 5 minutes or more. Your stop may differ."
          />
        )}
      </Section>
      {otherItems.length > 0 && (
        <Section title={hasSavedRoutes ? 'Other routes' : 'Reroutes'}>
          <Card>
            <RowGroup>
              {otherItems.map(item => (
                <DisruptionRow key={item.disruption.id} item={item} />
              ))}
            </RowGroup>
          </Card>
        </Section>
      )}
      <Attribution providerId="transit" />
    </Screen>
  );
}
