// A sideways row of photo cards on Today.

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useIsCompact } from '../hooks/useIsCompact';
import { spacing } from '../theme/theme';
import { Card } from './Card';
import { describeStory, PhotoStory, type Story } from './PhotoStory';
import { Touchable } from './Touchable';

export const MAX_CAROUSEL_STORY_COUNT = 5;

const CARD_WIDTH = 256;
/** Enough of the next card to show that the row scrolls. */
const NEXT_CARD_PEEK_WIDTH = 40;

interface Props {
  stories: Story[];
  onPress(): void;
}

export function PhotoCarousel({ stories, onPress }: Props): ReactElement {
  const contentWidth = useSafeAreaFrame().width - 2 * spacing.lg;
  const isCompact = useIsCompact();
  const sharedWidth = isCompact
    ? contentWidth - NEXT_CARD_PEEK_WIDTH
    : CARD_WIDTH;
  const width = stories.length === 1 ? contentWidth : sharedWidth;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + spacing.md}
      decelerationRate="fast"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {stories.map(story => (
        <Touchable
          key={story.id}
          aria-label={describeStory(story)}
          onPress={() => onPress()}
          style={{ width }}
        >
          <Card style={styles.card}>
            <PhotoStory story={story} isPreview />
          </Card>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends under the screen's padding, so cards scroll to the screen's edge.
  scroll: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { flexGrow: 1 },
});
