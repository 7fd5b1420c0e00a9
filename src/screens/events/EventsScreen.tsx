// This week's major events, each with the streets that it closes.

import { StackActions, useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import MapIcon from 'lucide-react-native/icons/map';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { Attribution } from '../../components/Attribution';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DisruptionRow } from '../../components/DisruptionRow';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PhotoFeedContent } from '../../components/PhotoFeedContent';
import { PhotoStory } from '../../components/PhotoStory';
import { Divider, RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useDisruptions } from '../../context/DisruptionsContext';
import { useNow } from '../../context/NowContext';
import { useRefresh } from '../../hooks/useRefresh';
import { buildEventStory } from './eventStories';
import { useEventsFeed } from './useEventsFeed';

export function EventsScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { majorEvents, position, ranked } = useDisruptions();
  const feed = useEventsFeed();

  return (
    <Screen refresh={useRefresh()}>
      <OfflineBanner updatedAt={feed.fetchedAt} />
      <Notice
        icon={Info}
        text="Only events with a street closure appear here. Other games and concerts can still slow traffic."
      />
      <PhotoFeedContent
        feed={feed}
        isEmpty={majorEvents.length === 0}
        emptyContent={
          <EmptyState
            icon={Ticket}
            tone="event"
            title="No events listed this week"
            message="The City lists no street closure for a named event in the next 7 days."
            action={{
              label: 'See all closures',
              onPress: () =>
                navigation.dispatch(
                  StackActions.popTo('Tabs', { screen: 'Closures' })
                ),
            }}
          />
        }
      >
        {majorEvents.map((event, index) => (
          <Card key={event.id}>
            <PhotoStory story={buildEventStory(event, index, position, now)} />
            <Divider />
            <RowGroup>
              {ranked
                .filter(item => event.closureIds.includes(item.disruption.id))
                .map(item => (
                  <DisruptionRow key={item.disruption.id} item={item} />
                ))}
              {event.geometry && (
                <Button
                  kind="plain"
                  icon={MapIcon}
                  label="Show on map"
                  onPress={() =>
                    navigation.dispatch(
                      StackActions.popTo('Tabs', {
                        screen: 'Map',
                        params: { focusId: event.id },
                      })
                    )
                  }
                />
              )}
            </RowGroup>
          </Card>
        ))}
      </PhotoFeedContent>
      <Attribution providerId="city" />
    </Screen>
  );
}
