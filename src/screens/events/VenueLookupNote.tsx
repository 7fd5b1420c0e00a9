// Says why the children's programs have no distances.

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { IconLine } from '../../components/IconLine';

export function VenueLookupNote(): ReactElement {
  return (
    <IconLine
      icon={MapPinOff}
      tone="watch"
      text="Couldn't load venue locations · soonest first"
    />
  );
}
