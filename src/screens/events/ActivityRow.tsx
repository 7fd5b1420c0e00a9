// One children's program in the list. It opens the City's page for it.

import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Photo } from '../../components/Photo';
import { describeStory } from '../../components/PhotoStory';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../context/NowContext';
import { useTheme } from '../../context/ThemeContext';
import type { RankedActivity } from '../../domain/events/kidsActivities';
import { formatCount } from '../../domain/text';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useOpenLink } from '../../hooks/useOpenLink';
import { radii, spacing } from '../../theme/theme';
import { buildActivityStory } from './eventStories';

interface Props {
  item: RankedActivity;
  index: number;
}

export function ActivityRow({ item, index }: Props): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const openLink = useOpenLink();
  const story = buildActivityStory(item, index, useNow());
  const spaces = formatCount(item.activity.openSpaceCount, 'space');

  return (
    <Card style={styles.card}>
      <Touchable
        role="link"
        aria-label={`${describeStory(story)}, ${spaces}`}
        onPress={() => openLink(item.activity.url)}
        style={styles.content}
      >
        <View style={!isCompact && styles.row}>
          <View
            style={[
              styles.photo,
              isCompact ? styles.widePhoto : styles.thumbnail,
            ]}
          >
            <Photo {...story.photo} />
          </View>
          <View style={[styles.text, !isCompact && styles.flexible]}>
            <AppText variant="rowTitle">{story.title}</AppText>
            <AppText variant="secondary" tone="accent">
              {story.overline}
            </AppText>
          </View>
        </View>
        <View style={[styles.row, isCompact && styles.wrapping]}>
          <AppText
            variant="secondary"
            tone="muted"
            style={!isCompact && styles.flexible}
          >
            {story.detail}
          </AppText>
          <Pill label={spaces} tone="clear" />
          <ExternalLink size={16} color={colors.secondaryText} />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  content: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrapping: { flexWrap: 'wrap' },
  photo: { borderRadius: radii.sm, overflow: 'hidden' },
  // Leaves room for the date and time range on one line at 320 points.
  thumbnail: { width: '30%' },
  widePhoto: { marginBottom: spacing.md },
  text: { gap: 2 },
  flexible: { flex: 1 },
});
