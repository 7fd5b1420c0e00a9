// Cameras as rows, each of which opens its latest picture.

import { useNavigation } from '@react-navigation/native';
import Cctv from 'lucide-react-native/icons/cctv';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { FeedContent } from '../../components/FeedContent';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { formatDistance } from '../../domain/geometry/distance';
import type { Camera } from '../../domain/highways/camera';
import type { Located } from '../../domain/highways/corridorReport';
import { useFeed } from '../../hooks/useFeed';
import { camerasFeed } from '../../services/feeds/province/camerasFeed';

interface Props {
  title: string;
  selectCameras(cameras: Camera[]): Located<Camera>[];
}

export function CameraList({ title, selectCameras }: Props): ReactElement {
  const navigation = useNavigation();
  const feed = useFeed(camerasFeed);
  const cameras = selectCameras(feed.records);
  return (
    <Section title={title}>
      <Card>
        <FeedContent feed={feed}>
          <RowGroup>
            {cameras.map(({ item: camera, distanceMetres }) => (
              <ListRow
                key={camera.id}
                leading={<IconTile icon={Cctv} tone="accent" />}
                title={camera.name}
                subtitle={
                  distanceMetres === null
                    ? undefined
                    : `${formatDistance(distanceMetres)} from downtown`
                }
                hasChevron
                onPress={() =>
                  navigation.navigate('Camera', { cameraId: camera.id })
                }
              />
            ))}
            {cameras.length === 0 && (
              <ListRow
                leading={<IconTile icon={Cctv} />}
                title="No cameras listed here"
              />
            )}
          </RowGroup>
        </FeedContent>
      </Card>
    </Section>
  );
}
