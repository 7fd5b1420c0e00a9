import { hex as getContrastRatio } from 'wcag-contrast';
import { ensureContrast } from './routeColor';
import { mapColors, WHITE } from './theme';

test('keeps a colour that already shows', () => {
  expect(ensureContrast('#00B262', mapColors.land)).toBe('#00B262');
});

test.each([
  ['#052465', mapColors.land],
  ['#FFFFFF', WHITE],
])('adjusts %s until it shows on %s', (color, background) => {
  expect(
    getContrastRatio(ensureContrast(color, background), background)
  ).toBeGreaterThanOrEqual(3);
});
