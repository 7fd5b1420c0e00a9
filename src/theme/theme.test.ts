import { hex as getContrastRatio } from 'wcag-contrast';
import { chooseTextColor } from './contrast';
import { alertColors, darkTheme, lightTheme } from './theme';

function listTextPairs({ colors, tones }) {
  const surfaces = [colors.background, colors.card];
  const tints = Object.values(tones).map(tone => tone.tint);
  return [
    ...[...surfaces, ...tints].flatMap(surface => [
      [colors.text, surface],
      [colors.secondaryText, surface],
    ]),
    ...Object.values(tones).flatMap(({ text, tint }) =>
      [...surfaces, tint].map(surface => [text, surface])
    ),
    [colors.onAccent, tones.accent.fill],
    ...Object.values(alertColors).map(color => [chooseTextColor(color), color]),
  ];
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])(
  'every text pair of the %s theme has a contrast of 4.5:1',
  (_name, theme) => {
    const failingPairs = listTextPairs(theme).filter(
      ([text, surface]) => getContrastRatio(text, surface) < 4.5
    );
    expect(failingPairs).toEqual([]);
  }
);

test.each([
  ['#052465', '#FFFFFF'],
  ['#00B262', '#000000'],
])('text on the route colour %s is %s', (background, expected) => {
  expect(chooseTextColor(background)).toBe(expected);
});
