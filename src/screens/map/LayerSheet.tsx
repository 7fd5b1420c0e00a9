// Chooses the map's layers, and says which of their feeds have a problem.

import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import xor from 'lodash-es/xor';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FeedStatusNotes } from '../../components/FeedStatusNotes';
import { IconTile } from '../../components/IconTile';
import { PIN_STYLES } from '../../components/map/MarkerSymbol';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import type { MapItem } from '../../domain/map/mapItem';
import { MAP_LAYERS, type MapLayer } from '../../domain/preferences';
import { formatCount } from '../../domain/text';
import type { FeedState } from '../../hooks/useFeed';
import { useRefresh } from '../../hooks/useRefresh';
import { usePreferences, useUpdatePreferences } from '../../hooks/useUserData';

const LAYER_ROWS: Record<
  MapLayer,
  { title: string; tile: ComponentProps<typeof IconTile> }
> = {
  closures: { title: 'Closures', tile: PIN_STYLES.lane_closure },
  reroutes: { title: 'Transit reroutes', tile: PIN_STYLES.reroute },
  cameras: { title: 'Cameras', tile: PIN_STYLES.camera },
  events: { title: 'Events', tile: PIN_STYLES.event },
  places: { title: 'Saved places', tile: PIN_STYLES.place },
};

interface Props {
  /** Of every layer. */
  items: MapItem[];
  feeds: FeedState[];
  onClose(): void;
}

export function LayerSheet({ items, feeds, onClose }: Props): ReactElement {
  const { mapLayers } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { isRefreshing, refresh } = useRefresh();

  function describePinCount(layer: MapLayer): string | undefined {
    const pinCount = items.filter(item => item.layer === layer).length;
    // A count of 0 could pass for an answer when the feed has failed.
    return pinCount > 0 ? formatCount(pinCount, 'pin') : undefined;
  }

  return (
    <Sheet title="Map layers" onClose={onClose}>
      <FeedStatusNotes feeds={feeds} isInline />
      <Card>
        <RowGroup>
          {MAP_LAYERS.map(layer => (
            <SwitchRow
              key={layer}
              leading={<IconTile {...LAYER_ROWS[layer].tile} />}
              title={LAYER_ROWS[layer].title}
              subtitle={describePinCount(layer)}
              isOn={mapLayers.includes(layer)}
              onChange={() =>
                updatePreferences({ mapLayers: xor(mapLayers, [layer]) })
              }
            />
          ))}
        </RowGroup>
      </Card>
      <Button
        kind="secondary"
        icon={RefreshCw}
        label="Refresh map"
        isBusy={isRefreshing}
        onPress={refresh}
      />
    </Sheet>
  );
}
