// How a marker and the user's dot look, on every map renderer.

import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Cctv from 'lucide-react-native/icons/cctv';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import Ticket from 'lucide-react-native/icons/ticket';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker, MarkerKind } from '../../domain/map/mapScene';
import {
  darkTheme,
  mapColors,
  radii,
  type ToneName,
  WHITE,
} from '../../theme/theme';
import { markerColors } from '../../theme/mapStyle';
import { AppText } from '../AppText';
import { DISRUPTION_STYLES } from '../DisruptionTile';

/** Every symbol is centred in a square of this size, which is its target. */
export const MARKER_SIZE = 52;

type PinKind = Exclude<MarkerKind, 'cluster' | 'origin' | 'transfer'>;

/** A pin without a tone is white. */
export const PIN_STYLES: Record<
  PinKind,
  { icon: LucideIcon; tone?: ToneName }
> = {
  ...DISRUPTION_STYLES,
  camera: { icon: Cctv, tone: 'neutral' },
  event: { icon: Ticket, tone: 'event' },
  home: { icon: House },
  place: { icon: Bookmark },
  destination: { icon: Flag },
};

const MAX_DISPLAYED_COUNT = 999;

interface DiscProps {
  diameter: number;
  color: string;
  borderColor?: string;
  borderWidth?: number;
  hasHalo?: boolean;
  children?: ReactNode;
}

function Disc({
  diameter,
  color,
  borderColor = mapColors.land,
  borderWidth = 2,
  hasHalo,
  children,
}: DiscProps): ReactElement {
  return (
    // Android snapshots this view for a Google marker, so it must not collapse.
    <View collapsable={false} style={styles.square}>
      {hasHalo && <View style={[styles.halo, { backgroundColor: color }]} />}
      <View
        style={[
          styles.disc,
          { width: diameter, height: diameter, backgroundColor: color },
          { borderColor, borderWidth },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

type Props = Pick<MapMarker, 'kind' | 'count' | 'isSelected'>;

export const MarkerSymbol = memo(function MarkerSymbol({
  kind,
  count = 0,
  isSelected,
}: Props): ReactElement {
  if (kind === 'origin' || kind === 'transfer') {
    return <Disc diameter={kind === 'origin' ? 17 : 12} color={WHITE} />;
  }
  if (kind === 'cluster') {
    return (
      <Disc diameter={37} color={markerColors.cluster} borderWidth={0} hasHalo>
        <AppText variant="badge" allowFontScaling={false} style={styles.count}>
          {count > MAX_DISPLAYED_COUNT ? `${Math.floor(count / 1000)}k` : count}
        </AppText>
      </Disc>
    );
  }
  const { icon: Icon, tone } = PIN_STYLES[kind];
  const diameter = kind === 'destination' ? 26 : 34;
  return (
    <Disc
      diameter={isSelected ? 42 : diameter}
      color={tone ? darkTheme.tones[tone].text : WHITE}
      borderColor={isSelected && tone ? WHITE : undefined}
      hasHalo={isSelected}
    >
      <Icon size={isSelected ? 22 : diameter / 2} color={mapColors.land} />
    </Disc>
  );
});

export function UserDot(): ReactElement {
  return (
    <Disc
      diameter={20}
      color={markerColors.user}
      borderColor={WHITE}
      borderWidth={3}
      hasHalo
    />
  );
}

const styles = StyleSheet.create({
  square: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    inset: 1,
    borderRadius: radii.full,
    opacity: 0.22,
  },
  disc: {
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { color: mapColors.land },
});
