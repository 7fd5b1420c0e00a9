// The colour schemes, screen sizes and text sizes that each state is shown in.

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  textScale: number;
}

const LIGHT: Variant = {
  name: 'light',
  colorScheme: 'light',
  viewport: { width: 390, height: 844 },
  textScale: 1,
};

export const VARIANTS: Variant[] = [
  LIGHT,
  { ...LIGHT, name: 'dark', colorScheme: 'dark' },
  { ...LIGHT, name: 'narrow', viewport: { width: 320, height: 640 } },
  { ...LIGHT, name: 'large-text', textScale: 2 },
];
