// The states of a feed that is shown as photo cards, which have no shared card
// around them to hold its loading, failed and empty states.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { FeedState } from '../hooks/useFeed';
import { PHOTO_ASPECT_RATIO } from '../theme/illustrationColors';
import { spacing } from '../theme/theme';
import { Card } from './Card';
import { FeedContent } from './FeedContent';
import { FeedStatusNote } from './FeedStatusNote';
import { ProgressiveChildren } from './ProgressiveChildren';
import { SkeletonBlock } from './Skeleton';

/** Two photo cards fill a viewport. */
const INITIAL_CARD_COUNT = 2;

interface Props {
  feed: FeedState;
  isEmpty: boolean;
  /** Shown when the feed loaded and has nothing to list. */
  emptyContent?: ReactElement;
  /** Defaults to the shape of a photo card. */
  skeleton?: ReactElement;
  children?: ReactNode;
}

function PhotoSkeleton(): ReactElement {
  const backgroundColor = useTheme().tones.neutral.tint;
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <View style={[styles.photo, { backgroundColor }]} />
      <View style={styles.lines}>
        <SkeletonBlock width="35%" height={11} />
        <SkeletonBlock width="70%" height={14} />
      </View>
    </View>
  );
}

export function PhotoFeedContent({
  feed,
  isEmpty,
  emptyContent,
  skeleton = <PhotoSkeleton />,
  children,
}: Props): ReactElement {
  if (isEmpty) {
    return (
      <Card>
        <FeedContent feed={feed} skeleton={skeleton}>
          {emptyContent}
        </FeedContent>
      </Card>
    );
  }
  return (
    <>
      <FeedStatusNote feed={feed} isInline />
      <ProgressiveChildren initialCount={INITIAL_CARD_COUNT}>
        {children}
      </ProgressiveChildren>
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as a carousel card's photo, though it spans the screen.
  photo: { aspectRatio: PHOTO_ASPECT_RATIO * 1.4 },
  lines: { gap: spacing.sm, padding: spacing.lg },
});
