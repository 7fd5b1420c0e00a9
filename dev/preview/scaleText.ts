// Imitates the phone's text size setting, which a browser does not apply.

import {
  maxFontScales,
  type TextVariant,
  typography,
} from '../../src/theme/theme';

const MAX_SCALE_BY_FONT_SIZE = new Map(
  Object.entries(maxFontScales).map(([variant, maxScale]) => [
    `${typography[variant as TextVariant].fontSize}px`,
    maxScale,
  ])
);

function scaleElement(element: HTMLElement, fontScale: number): void {
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scale = Math.min(
    fontScale,
    MAX_SCALE_BY_FONT_SIZE.get(fontSize) ?? Infinity
  );
  element.dataset.scaled = 'true';
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
}

/** Scales every text element that appears inside the phone frame. */
export function scaleText(fontScale: number): void {
  // react-native-web marks each root Text element with dir="auto".
  const selector = '.phone :is([dir="auto"], input):not([data-scaled])';
  new MutationObserver(() =>
    document
      .querySelectorAll<HTMLElement>(selector)
      .forEach(element => scaleElement(element, fontScale))
  ).observe(document.body, { childList: true, subtree: true });
}
