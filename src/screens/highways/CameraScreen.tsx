// One traffic camera's latest picture.

import { useNavigation } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CameraImage } from '../../components/CameraImage';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FeedContent } from '../../components/FeedContent';
import { Screen } from '../../components/Screen';
import { useFeed } from '../../hooks/useFeed';
import type { StackScreenProps } from '../../navigation/types';
import { camerasFeed } from '../../services/feeds/province/camerasFeed';
import { spacing } from '../../theme/theme';

export function CameraScreen({
  route,
}: StackScreenProps<'Camera'>): ReactElement {
  const navigation = useNavigation();
  const feed = useFeed(camerasFeed);
  const camera = feed.records.find(({ id }) => id === route.params.cameraId);

  if (!camera) {
    return (
      <Screen>
        <Card>
          <FeedContent feed={feed}>
            <EmptyState
              icon={CameraOff}
              title="No longer listed"
              message="Manitoba 511 has removed this camera."
              action={{ label: 'Go back', onPress: navigation.goBack }}
            />
          </FeedContent>
        </Card>
      </Screen>
    );
  }
  return (
    <Screen>
      <AppText variant="section" role="heading" style={styles.name}>
        {camera.name}
      </AppText>
      <CameraImage camera={camera} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { paddingHorizontal: spacing.xs },
});
