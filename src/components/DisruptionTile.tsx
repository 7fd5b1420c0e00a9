// A disruption's route badge, or the icon of its kind.

import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import BusFront from 'lucide-react-native/icons/bus-front';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleParkingOff from 'lucide-react-native/icons/circle-parking-off';
import Footprints from 'lucide-react-native/icons/footprints';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import type { ReactElement } from 'react';
import { CATEGORY_BY_TYPE } from '../domain/disruptions/categories';
import type { Disruption } from '../domain/disruptions/disruption';
import {
  type DisruptionKind,
  getDisruptionKind,
} from '../domain/disruptions/disruptionMarker';
import type { ToneName } from '../theme/theme';
import { IconTile } from './IconTile';
import { RouteBadge } from './RouteBadge';

export const DISRUPTION_STYLES: Record<
  DisruptionKind,
  { icon: LucideIcon; tone: ToneName }
> = {
  full_closure: { icon: Ban, tone: 'disrupted' },
  lane_closure: { icon: TrafficCone, tone: 'caution' },
  sidewalk_closure: { icon: Footprints, tone: 'watch' },
  traffic_event: { icon: CarFront, tone: 'caution' },
  reroute: { icon: BusFront, tone: 'accent' },
};

interface Props {
  disruption: Disruption;
}

export function DisruptionTile({ disruption }: Props): ReactElement {
  const [routeId] = disruption.routeIds;
  if (routeId) {
    return <RouteBadge routeId={routeId} />;
  }
  if (CATEGORY_BY_TYPE[disruption.type] === 'parking') {
    return <IconTile icon={CircleParkingOff} tone="caution" />;
  }
  return <IconTile {...DISRUPTION_STYLES[getDisruptionKind(disruption)]} />;
}
