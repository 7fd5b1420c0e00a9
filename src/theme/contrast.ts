// WCAG contrast, for text on colours that come from data.

import { hex as getContrastRatio } from 'wcag-contrast';
import { BLACK, WHITE } from './theme';

export function chooseTextColor(background: string): string {
  return getContrastRatio(background, WHITE) >=
    getContrastRatio(background, BLACK)
    ? WHITE
    : BLACK;
}
