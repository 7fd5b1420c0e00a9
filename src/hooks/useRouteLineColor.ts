// The colours of route lines on a given background.

import { ensureContrast } from '../theme/routeColor';
import { lightTheme } from '../theme/theme';
import { useTransitRoutes } from './useTransitRoutes';

/** Returns a function of a route id. An unknown route is grey. */
export function useRouteLineColor(
  background: string
): (routeId: string) => string {
  const routes = useTransitRoutes().data;
  return routeId =>
    ensureContrast(
      routes?.find(route => route.id === routeId)?.color ??
        lightTheme.tones.neutral.fill,
      background
    );
}
