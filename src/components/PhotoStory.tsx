// A photo above an item's date, title and detail: the face of a photo card.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, spacing, type ToneName } from '../theme/theme';
import { AppText } from './AppText';
import { Photo, type PhotoSource } from './Photo';

export interface Story {
  id: string;
  photo: PhotoSource;
  /** The date or time, above the title. */
  overline: string;
  tone: ToneName;
  title: string;
  detail: string;
}

interface Props {
  story: Story;
  /** Shortens long text, where the full text is one tap away. */
  isPreview?: boolean;
}

export function describeStory({ title, overline, detail }: Story): string {
  return [title, overline, detail].filter(Boolean).join(', ');
}

export function PhotoStory({ story, isPreview }: Props): ReactElement {
  return (
    <>
      <Photo {...story.photo} />
      <View style={[styles.text, isPreview && styles.previewText]}>
        <AppText variant="secondary" tone={story.tone} style={styles.overline}>
          {story.overline}
        </AppText>
        <AppText
          variant={isPreview ? 'rowTitle' : 'section'}
          numberOfLines={isPreview ? 3 : undefined}
        >
          {story.title}
        </AppText>
        {story.detail !== '' && (
          <AppText
            variant={isPreview ? 'secondary' : 'body'}
            tone="muted"
            numberOfLines={isPreview ? 2 : undefined}
          >
            {story.detail}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs, padding: spacing.lg },
  previewText: { gap: 2, paddingTop: spacing.md },
  overline: { fontFamily: fonts.semiBold },
});
