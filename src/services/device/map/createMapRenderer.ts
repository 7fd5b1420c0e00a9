// Chooses the phone's map renderer.

import type { ComponentType } from 'react';
import { OfflineMap } from '../../../components/map/OfflineMap';
import type { MapRendererProps } from '../../appDependencies';
import { GoogleMapWithFallback } from './GoogleMapWithFallback';

export function createMapRenderer(
  googleMapsApiKey: string | undefined
): ComponentType<MapRendererProps> {
  return googleMapsApiKey?.trim() ? GoogleMapWithFallback : OfflineMap;
}
