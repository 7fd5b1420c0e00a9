// The form's "home" switch, which says what saving will change.

import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SwitchRow } from '../../components/SwitchRow';
import type { Place } from '../../domain/places/place';
import { useHomePlace } from '../../hooks/useUserData';

interface Props {
  /** Undefined until the place is saved. */
  placeId?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function describeEffect(home: Place | null, { placeId, isOn }: Props): string {
  if (home && home.id !== placeId && isOn) {
    return `Replaces ${home.address} as your home`;
  }
  if (home && home.id === placeId && !isOn) {
    return 'Without a home, pickup reminders stop';
  }
  return 'For pickup days and snow zone';
}

export function HomeSwitch(props: Props): ReactElement {
  const home = useHomePlace();
  return (
    <Card>
      <SwitchRow
        leading={<IconTile icon={House} tone="accent" />}
        title="This is my home"
        subtitle={describeEffect(home, props)}
        isOn={props.isOn}
        onChange={props.onChange}
      />
    </Card>
  );
}
