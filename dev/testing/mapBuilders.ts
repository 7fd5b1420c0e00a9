// The props of a map renderer, for the tests of each renderer.

import { createRef } from 'react';
import type { MapRendererProps } from '../../src/services/appDependencies';

export function buildMapProps(
  props: Pick<MapRendererProps, 'initialRegion'> & Partial<MapRendererProps>
): MapRendererProps {
  return {
    ref: createRef(),
    markers: [],
    lines: [],
    isInteractive: true,
    onRegionChange: jest.fn(),
    onMarkerPress: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    ...props,
  };
}
