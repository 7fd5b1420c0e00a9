// The app's own map renderer: markers and lines on a blank dark background.

import type { ReactElement } from 'react';
import type { MapRendererProps } from '../../services/appDependencies';
import { MapSurface } from './MapSurface';
import { useMapCamera } from './useMapCamera';

export function OfflineMap(props: MapRendererProps): ReactElement {
  return <MapSurface map={props} camera={useMapCamera(props)} />;
}
