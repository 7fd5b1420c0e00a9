// The major events card on Today.

import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import {
  MAX_CAROUSEL_STORY_COUNT,
  PhotoCarousel,
} from '../../components/PhotoCarousel';
import { PhotoFeedContent } from '../../components/PhotoFeedContent';
import { Section } from '../../components/Section';
import { useDisruptions } from '../../context/DisruptionsContext';
import { useNow } from '../../context/NowContext';
import { buildEventStory } from './eventStories';
import { useEventsFeed } from './useEventsFeed';

export function EventsCard(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { majorEvents, position } = useDisruptions();
  const feed = useEventsFeed();
  const stories = majorEvents
    .slice(0, MAX_CAROUSEL_STORY_COUNT)
    .map((event, index) => buildEventStory(event, index, position, now));
  const openList = (): void => navigation.navigate('Events');

  return (
    <Section title="Events" action={{ label: 'See all', onPress: openList }}>
      <PhotoFeedContent
        feed={feed}
        isEmpty={stories.length === 0}
        emptyContent={
          <ListRow
            leading={<IconTile icon={Ticket} tone="event" />}
            title="No events listed this week"
            subtitle="Only events that close a street appear here"
            onPress={openList}
          />
        }
      >
        <PhotoCarousel stories={stories} onPress={openList} />
      </PhotoFeedContent>
    </Section>
  );
}
