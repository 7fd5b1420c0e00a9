// The transit card on Today; one line unless the user rides transit.

import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CollapsedCard } from '../../components/CollapsedCard';
import { Divider } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { summarizeTransit } from '../../domain/transit/transitBriefing';
import { useTransitBriefing } from '../../hooks/useTransitBriefing';
import { usePreferences } from '../../hooks/useUserData';
import { EmergencyPlanNotice } from './EmergencyPlanNotice';
import { SavedRouteUpdates } from './SavedRouteUpdates';

const MAX_ITEM_COUNT = 4;

export function TransitCard(): ReactElement {
  const navigation = useNavigation();
  const { travelMode } = usePreferences();
  const briefing = useTransitBriefing();
  const { emergencyPlan, feeds, riderItems } = briefing;
  const openTransit = (): void => navigation.navigate('Transit');

  if (travelMode !== 'transit') {
    const disruptions = riderItems.map(item => item.disruption);
    return (
      <CollapsedCard
        icon={BusFront}
        title="Transit"
        summary={summarizeTransit({ ...briefing, disruptions })}
        hasDisruption={disruptions.length > 0 || emergencyPlan !== null}
        feeds={feeds}
        onPress={openTransit}
      />
    );
  }

  const hiddenCount = riderItems.length - MAX_ITEM_COUNT;
  return (
    <Section
      title="Your routes"
      action={{
        label: 'Edit',
        onPress: () => navigation.navigate('SavedRoutes'),
      }}
    >
      <EmergencyPlanNotice />
      <Card>
        <SavedRouteUpdates briefing={briefing} maxItemCount={MAX_ITEM_COUNT} />
        <Divider />
        <View style={styles.actions}>
          <Button
            kind="plain"
            icon={Route}
            label="Plan a trip"
            onPress={() => navigation.navigate('TripPlanner')}
          />
          <Button
            kind="plain"
            label={hiddenCount > 0 ? `See ${hiddenCount} more` : 'All updates'}
            onPress={openTransit}
          />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
