// Adjusts an agency colour until a line in it shows on a given background.

import { hex as getContrastRatio } from 'wcag-contrast';
import { chooseTextColor } from './contrast';

/** The WCAG minimum for graphics. */
const MIN_CONTRAST_RATIO = 3;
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
  return (
    MIX_RATIOS.map(ratio => mixColors(color, target, ratio)).find(
      mixed => getContrastRatio(mixed, background) >= MIN_CONTRAST_RATIO
    ) ?? target
  );
}
