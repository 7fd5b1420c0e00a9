// One disruption in full: the provider's text, its times, a map and credit.

import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleParking from 'lucide-react-native/icons/circle-parking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Attribution } from '../../components/Attribution';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DisruptionTile } from '../../components/DisruptionTile';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Pill } from '../../components/Pill';
import { RouteBadge } from '../../components/RouteBadge';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useDisruptions } from '../../context/DisruptionsContext';
import { useNow } from '../../context/NowContext';
import {
  CATEGORY_BY_TYPE,
  TYPE_LABELS,
} from '../../domain/disruptions/categories';
import {
  formatFullEnd,
  formatLocation,
} from '../../domain/disruptions/formatDisruption';
import { joinDetails } from '../../domain/text';
import { formatDateTime, formatInstant } from '../../domain/time/formatTime';
import { useWinnipegTimeNote } from '../../hooks/useWinnipegTimeNote';
import type { StackScreenProps } from '../../navigation/types';
import { PROVIDERS } from '../../services/feeds/providers';
import { spacing } from '../../theme/theme';
import { DisruptionMap } from './DisruptionMap';

export function DisruptionDetailScreen({
  route,
}: StackScreenProps<'DisruptionDetail'>): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const timeNote = useWinnipegTimeNote();
  const { position, ranked } = useDisruptions();
  const item = ranked.find(
    ({ disruption }) => disruption.id === route.params.disruptionId
  );

  if (!item) {
    return (
      <Screen>
        <EmptyState
          icon={CalendarX}
          title="No longer listed"
          message="This has ended, or its source has removed it."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const { disruption } = item;
  const { dailyHours, endAt, routeIds, source } = disruption;
  const start = Date.parse(disruption.startAt);
  const fetchedAt = Date.parse(disruption.fetchedAt);
  const location = formatLocation(item);

  return (
    <Screen>
      <OfflineBanner updatedAt={fetchedAt} />
      <View style={styles.heading}>
        <View style={styles.tags}>
          <DisruptionTile disruption={disruption} />
          {routeIds.slice(1).map(routeId => (
            <RouteBadge key={routeId} routeId={routeId} />
          ))}
          <Pill label={TYPE_LABELS[disruption.type]} />
          {item.isNew && <Pill label="New" tone="accent" />}
        </View>
        <AppText variant="title" role="heading">
          {disruption.title}
        </AppText>
        <AppText variant="label">{disruption.summary}</AppText>
        <AppText variant="secondary" tone="muted">
          {item.distanceMetres === null
            ? location
            : `${location} from ${position.name}`}
        </AppText>
      </View>

      <DisruptionMap disruption={disruption} />
      {disruption.description !== '' && (
        <Card isPadded>
          <AppText selectable>{disruption.description}</AppText>
        </Card>
      )}
      <Card>
        <RowGroup>
          <ListRow
            title={start > now ? 'Starts' : 'Started'}
            subtitle={joinDetails(formatDateTime(start, now), timeNote)}
          />
          {disruption.type !== 'transit_delay' && (
            <ListRow title="Ends" subtitle={formatFullEnd(endAt, now)} />
          )}
          {dailyHours && <ListRow title="Listed hours" subtitle={dailyHours} />}
          <ListRow
            title="Source"
            subtitle={joinDetails(
              PROVIDERS[source].name,
              `updated ${formatInstant(fetchedAt, now)}`
            )}
          />
        </RowGroup>
      </Card>
      {CATEGORY_BY_TYPE[disruption.type] === 'parking' && (
        <Button
          kind="secondary"
          icon={CircleParking}
          label="See your zone and shift"
          onPress={() => navigation.navigate('Parking')}
        />
      )}
      <Attribution providerId={source} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
});
