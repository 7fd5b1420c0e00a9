// Replaces react-native-maps, which needs Google's SDK, in tests.

import {
  createElement,
  type ReactElement,
  type Ref,
  useImperativeHandle,
} from 'react';

export const mockAnimateToRegion = jest.fn();
export const Marker = 'Marker';
export const Polyline = 'Polyline';
export const PROVIDER_GOOGLE = 'google';

interface Props {
  ref: Ref<object>;
}

export default function MapView({ ref, ...props }: Props): ReactElement {
  useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
  return createElement('MapView', { ...props, testID: 'google-map' });
}
