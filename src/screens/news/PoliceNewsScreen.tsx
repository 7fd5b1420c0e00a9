// The latest police releases. Each opens in full on the City's site.

import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { LinkButton } from '../../components/LinkButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PhotoFeedContent } from '../../components/PhotoFeedContent';
import { describeStory, PhotoStory } from '../../components/PhotoStory';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../context/NowContext';
import { useFeed } from '../../hooks/useFeed';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useRefresh } from '../../hooks/useRefresh';
import {
  POLICE_NEWS_URL,
  policeNewsFeed,
} from '../../services/feeds/city/policeNewsFeed';
import { spacing } from '../../theme/theme';
import { buildNewsStory } from './newsStory';

export function PoliceNewsScreen(): ReactElement {
  const now = useNow();
  const openLink = useOpenLink();
  const feed = useFeed(policeNewsFeed);

  return (
    <Screen refresh={useRefresh()}>
      <OfflineBanner updatedAt={feed.fetchedAt} />
      <PhotoFeedContent feed={feed} isEmpty={feed.records.length === 0}>
        {feed.records.map((item, index) => {
          const story = buildNewsStory(item, index, now);
          return (
            <Card key={item.id}>
              <Touchable
                role="link"
                aria-label={describeStory(story)}
                onPress={() => openLink(item.url)}
              >
                <PhotoStory story={story} />
                <IconLine
                  icon={ExternalLink}
                  tone="accent"
                  text="Read the release"
                  style={styles.action}
                />
              </Touchable>
            </Card>
          );
        })}
      </PhotoFeedContent>
      <LinkButton label="See every release" url={POLICE_NEWS_URL} />
      <AppText variant="caption" tone="muted" isCentered>
        Source: Winnipeg Police Service. In an emergency, call 911.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
