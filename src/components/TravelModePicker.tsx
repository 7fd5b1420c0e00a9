// The four travel modes as a segmented control.

import type { ReactElement } from 'react';
import {
  TRAVEL_MODE_LABELS,
  TRAVEL_MODES,
  type TravelMode,
} from '../domain/travelMode';
import { SegmentedControl } from './SegmentedControl';
import { TRAVEL_MODE_ICONS } from './travelModeIcons';

const OPTIONS = TRAVEL_MODES.map(mode => ({
  value: mode,
  label: TRAVEL_MODE_LABELS[mode],
  icon: TRAVEL_MODE_ICONS[mode],
}));

interface Props {
  selectedValue: TravelMode;
  onSelect(mode: TravelMode): void;
}

export function TravelModePicker(props: Props): ReactElement {
  return <SegmentedControl label="Travel mode" options={OPTIONS} {...props} />;
}
