// One map item as a row, in a list or at the top of its sheet.

import type { ReactElement } from 'react';
import { DisruptionRow } from '../../components/DisruptionRow';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PIN_STYLES } from '../../components/map/MarkerSymbol';
import { useDisruptions } from '../../context/DisruptionsContext';
import { useNow } from '../../context/NowContext';
import { formatTiming } from '../../domain/disruptions/formatDisruption';
import { formatDistance } from '../../domain/geometry/distance';
import { type MapItem, measureItemDistance } from '../../domain/map/mapItem';

interface Props {
  item: MapItem;
  onPress?(): void;
}

export function MapItemRow({ item, onPress }: Props): ReactElement {
  const now = useNow();
  const { position } = useDisruptions();
  const { subject } = item;
  const distanceMetres = measureItemDistance(position, item);
  const rowProps = {
    value: distanceMetres === null ? undefined : formatDistance(distanceMetres),
    onPress,
  };

  switch (subject.type) {
    case 'disruption':
      return <DisruptionRow item={subject.ranked} onPress={onPress} />;
    case 'event':
      return (
        <ListRow
          {...rowProps}
          leading={<IconTile {...PIN_STYLES.event} />}
          title={subject.event.title}
          subtitle={`Event · ${subject.event.venue}`}
          valueDetail={formatTiming(subject.event, now)}
        />
      );
    case 'camera':
      return (
        <ListRow
          {...rowProps}
          leading={<IconTile {...PIN_STYLES.camera} />}
          title={subject.camera.name}
          subtitle="Highway camera"
        />
      );
    case 'place': {
      const { icon } = PIN_STYLES[item.kind === 'home' ? 'home' : 'place'];
      return (
        <ListRow
          {...rowProps}
          leading={<IconTile icon={icon} tone="accent" />}
          title={subject.place.label}
          subtitle={subject.place.address}
        />
      );
    }
  }
}
