// The kids activities card on Today: the nearest programs with open spaces.

import { useNavigation } from '@react-navigation/native';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import {
  MAX_CAROUSEL_STORY_COUNT,
  PhotoCarousel,
} from '../../components/PhotoCarousel';
import { PhotoFeedContent } from '../../components/PhotoFeedContent';
import { Section } from '../../components/Section';
import { useNow } from '../../context/NowContext';
import { useKidsActivities } from '../../hooks/useKidsActivities';
import { buildActivityStory } from './eventStories';
import { VenueLookupNote } from './VenueLookupNote';

export function KidsActivitiesCard(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { feed, isLookupFailed, items } = useKidsActivities();
  const stories = items
    .slice(0, MAX_CAROUSEL_STORY_COUNT)
    .map((item, index) => buildActivityStory(item, index, now));
  const openList = (): void => navigation.navigate('KidsActivities');

  return (
    <Section
      title="Kids activities"
      action={{ label: 'See all', onPress: openList }}
    >
      <PhotoFeedContent
        feed={feed}
        isEmpty={stories.length === 0}
        emptyContent={
          <ListRow
            leading={<IconTile icon={ToyBrick} tone="accent" />}
            title="No open programs this week"
            subtitle="None with a class in the next 7 days has space"
            onPress={openList}
          />
        }
      >
        {isLookupFailed && <VenueLookupNote />}
        <PhotoCarousel stories={stories} onPress={openList} />
      </PhotoFeedContent>
    </Section>
  );
}
