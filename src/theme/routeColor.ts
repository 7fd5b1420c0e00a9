// Adjusts an agency colour until a line in it shows on a given background.

import { hex as getContrastRatio } from 'wcag-contrast';
import { chooseTextColor } from './contrast';
import { WHITE } from './theme';

/** The WCAG minimum for graphics. */
const MIN_RATIO_ON_LIGHT = 3;
/** Higher, so that a route stands out from the map's grey streets. */
const MIN_RATIO_ON_DARK = 4.5;
const MIX_RATIOS = [0, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6];

function mixColors(color: string, target: string, ratio: number): string {
  const channels = [1, 3, 5].map(offset => {
    const from = parseInt(color.slice(offset, offset + 2), 16);
    const to = parseInt(target.slice(offset, offset + 2), 16);
    return Math.round(from + (to - from) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}

/** Lightens or darkens `color` as little as possible. Both are `#RRGGBB`. */
export function ensureContrast(color: string, background: string): string {
  const target = chooseTextColor(background);
  const minRatio = target === WHITE ? MIN_RATIO_ON_DARK : MIN_RATIO_ON_LIGHT;
  return (
    MIX_RATIOS.map(ratio => mixColors(color, target, ratio)).find(
      mixed => getContrastRatio(mixed, background) >= minRatio
    ) ?? target
  );
}
