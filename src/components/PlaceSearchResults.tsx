// The rows of a place search, with substituted civic numbers in their own card.

import groupBy from 'lodash-es/groupBy';
import type { LucideIcon } from 'lucide-react-native';
import BusFront from 'lucide-react-native/icons/bus-front';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Milestone from 'lucide-react-native/icons/milestone';
import Signpost from 'lucide-react-native/icons/signpost';
import { Fragment, type ReactElement } from 'react';
import type { Coordinates } from '../domain/geometry/coordinates';
import { formatDistance, measureDistance } from '../domain/geometry/distance';
import type { GazetteerResult } from '../domain/places/place';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { RowGroup } from './RowGroup';

const KIND_ICONS: Record<GazetteerResult['kind'], LucideIcon> = {
  address: MapPin,
  street: Milestone,
  intersection: Signpost,
  landmark: Landmark,
  neighbourhood: MapIcon,
  stop: BusFront,
};

interface Props {
  results: GazetteerResult[];
  /** Distances are measured from here. */
  origin: Coordinates;
  onSelect(result: GazetteerResult): void;
}

export function PlaceSearchResults({
  results,
  origin,
  onSelect,
}: Props): ReactElement {
  const groups = groupBy(results, result =>
    result.isNearestNumber ? 'nearest' : 'exact'
  );
  return (
    <>
      {Object.entries(groups).map(([groupName, groupResults]) => (
        <Fragment key={groupName}>
          {groupName === 'nearest' && (
            <Notice
              icon={Info}
              tone="watch"
              text="That number isn't listed on this street. These are the nearest."
            />
          )}
          <Card>
            <RowGroup>
              {groupResults.map(result => (
                <ListRow
                  key={result.id}
                  leading={<IconTile icon={KIND_ICONS[result.kind]} />}
                  title={result.label}
                  subtitle={result.detail}
                  value={formatDistance(measureDistance(origin, result))}
                  onPress={() => onSelect(result)}
                />
              ))}
            </RowGroup>
          </Card>
        </Fragment>
      ))}
    </>
  );
}
