// The Collection screen without a schedule: no home, no exact address, first
// load, a failed or offline first load, or an address without a row.

import CalendarX from 'lucide-react-native/icons/calendar-x';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FeedStatusNote } from '../../components/FeedStatusNote';
import { SkeletonBlock, SkeletonRows } from '../../components/Skeleton';
import { useCollection } from '../../context/CollectionContext';
import { useTheme } from '../../context/ThemeContext';
import { STREAMS } from '../../domain/collection/pickups';
import { useOpenLink } from '../../hooks/useOpenLink';
import { radii, spacing } from '../../theme/theme';
import { CartDrawing } from './CartDrawing';
import { useCollectionPrompt } from './useCollectionPrompt';

const CITY_LOOKUP_URL = 'https://myutility.winnipeg.ca/';

interface Props {
  onRetry(): void;
}

export function CollectionPlaceholder({ onRetry }: Props): ReactElement {
  const backgroundColor = useTheme().tones.accent.tint;
  const openLink = useOpenLink();
  const prompt = useCollectionPrompt();
  const { daysFeed, home } = useCollection();

  if (prompt) {
    return (
      <>
        <View style={[styles.illustration, { backgroundColor }]}>
          {STREAMS.map(stream => (
            <View key={stream} style={styles.cart}>
              <CartDrawing stream={stream} />
            </View>
          ))}
        </View>
        <Card>
          <EmptyState {...prompt} />
        </Card>
      </>
    );
  }
  if (daysFeed.fetchedAt !== null) {
    return (
      <Card>
        <EmptyState
          icon={CalendarX}
          tone="neutral"
          title="No cart schedule found"
          message={`Pegwise couldn't find ${home?.address} in the City's list. You may still have a pickup day, though larger buildings often arrange their own.`}
          action={{
            label: 'Look it up with the City',
            onPress: () => openLink(CITY_LOOKUP_URL),
          }}
        />
        <FeedStatusNote feed={daysFeed} />
      </Card>
    );
  }
  if (daysFeed.status === 'failed') {
    return (
      <Card>
        <EmptyState
          icon={RefreshCwOff}
          tone="watch"
          title="Couldn't update"
          message="Your pickup days didn't load from the City."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </Card>
    );
  }
  if (daysFeed.status === 'offline') {
    return (
      <Card>
        <EmptyState
          icon={WifiOff}
          tone="neutral"
          title="Needs connection"
          message="Your pickup days load when you're online, then stay on this phone."
        />
      </Card>
    );
  }
  return (
    <>
      <Card style={styles.heroSkeleton}>
        <SkeletonBlock width="30%" height={12} />
        <SkeletonBlock width="50%" height={44} />
        <SkeletonBlock width="40%" height={14} />
      </Card>
      <Card>
        <SkeletonRows rowCount={STREAMS.length} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
    borderRadius: radii.hero,
  },
  cart: { flexDirection: 'row', width: 68 },
  heroSkeleton: { gap: spacing.sm, padding: 20, borderRadius: radii.hero },
});
