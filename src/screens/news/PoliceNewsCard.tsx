// The police news card on Today: the latest releases.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  MAX_CAROUSEL_STORY_COUNT,
  PhotoCarousel,
} from '../../components/PhotoCarousel';
import { PhotoFeedContent } from '../../components/PhotoFeedContent';
import { Section } from '../../components/Section';
import { useNow } from '../../context/NowContext';
import { useFeed } from '../../hooks/useFeed';
import { policeNewsFeed } from '../../services/feeds/city/policeNewsFeed';
import { buildNewsStory } from './newsStory';

export function PoliceNewsCard(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const feed = useFeed(policeNewsFeed);
  const stories = feed.records
    .slice(0, MAX_CAROUSEL_STORY_COUNT)
    .map((item, index) => buildNewsStory(item, index, now));
  const openList = (): void => navigation.navigate('PoliceNews');

  return (
    <Section
      title="Police news"
      action={{ label: 'See all', onPress: openList }}
    >
      <PhotoFeedContent feed={feed} isEmpty={stories.length === 0}>
        <PhotoCarousel stories={stories} onPress={openList} />
      </PhotoFeedContent>
    </Section>
  );
}
