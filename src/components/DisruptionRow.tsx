// One disruption in a list: what, where, how far and until when.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useNow } from '../context/NowContext';
import type { RankedDisruption } from '../domain/disruptions/disruption';
import {
  formatLocation,
  formatTiming,
} from '../domain/disruptions/formatDisruption';
import { DisruptionTile } from './DisruptionTile';
import { ListRow } from './ListRow';

interface Props {
  item: RankedDisruption;
  /** Defaults to opening the disruption's details. */
  onPress?(): void;
}

export function DisruptionRow({ item, onPress }: Props): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { disruption } = item;
  const openDetail = (): void =>
    navigation.navigate('DisruptionDetail', { disruptionId: disruption.id });

  return (
    <ListRow
      leading={<DisruptionTile disruption={disruption} />}
      title={disruption.title}
      tag={item.isNew ? 'New' : undefined}
      subtitle={disruption.summary}
      value={formatLocation(item)}
      valueDetail={formatTiming(disruption, now)}
      hasLongValue={item.distanceMetres === null && !disruption.isCityWide}
      onPress={onPress ?? openDetail}
    />
  );
}
