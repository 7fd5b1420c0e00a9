// Chooses the phone's map renderer.

import type { ComponentType } from 'react';
import { BlankMap } from '../../../helpers/BlankMap';
import type { MapRendererProps } from '../../appDependencies';

export function createMapRenderer(
  googleMapsApiKey: string | undefined
): ComponentType<MapRendererProps> {
  void googleMapsApiKey;
  return BlankMap;
}
