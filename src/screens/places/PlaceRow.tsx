// A saved place, with its distance from the reference position.

import Bookmark from 'lucide-react-native/icons/bookmark';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import {
  formatDistance,
  measureDistance,
} from '../../domain/geometry/distance';
import type { Place } from '../../domain/places/place';
import { HOME_LABEL } from '../../domain/places/placeRules';
import { useReferencePosition } from '../../hooks/useReferencePosition';
import { usePreferences } from '../../hooks/useUserData';

interface Props {
  place: Place;
  onPress(): void;
}

export function PlaceRow({ place, onPress }: Props): ReactElement {
  const origin = useReferencePosition();
  const isHome = usePreferences().homePlaceId === place.id;
  const isOrigin = isHome && origin.source === 'home';
  const distance = isOrigin
    ? undefined
    : formatDistance(measureDistance(origin, place));
  return (
    <ListRow
      leading={
        <IconTile
          icon={isHome ? House : Bookmark}
          tone={isHome ? 'accent' : 'neutral'}
        />
      }
      title={place.label}
      tag={isHome && place.label !== HOME_LABEL ? HOME_LABEL : undefined}
      subtitle={place.address === place.label ? undefined : place.address}
      value={distance}
      hasChevron={distance === undefined}
      onPress={onPress}
    />
  );
}
