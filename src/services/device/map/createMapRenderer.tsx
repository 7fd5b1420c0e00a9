// Chooses the phone's map renderer.

import type { ComponentType } from 'react';
import { OfflineMap } from '../../../components/map/OfflineMap';
import type { MapRendererProps } from '../../appDependencies';

export function createMapRenderer(
  googleMapsApiKey: string | undefined
): ComponentType<MapRendererProps> {
  void googleMapsApiKey;
  return OfflineMap;
}
