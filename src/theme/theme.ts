// The design tokens. Colour literals appear in this directory only.

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, md: 12, card: 16, hero: 22, full: 999 };

/** The Android minimum, which also covers the 44 points of iOS. */
export const MIN_TARGET_SIZE = 48;

export const MOTION_DURATION_MS = 200;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typography = {
  hero: {
    fontFamily: fonts.bold,
    fontSize: 44,
    lineHeight: 50,
    letterSpacing: -1.2,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.8,
  },
  section: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  listItem: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 23 },
  rowTitle: {
    fontFamily: fonts.semiBold,
    fontSize: 16,
    lineHeight: 21,
    letterSpacing: -0.2,
  },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 17 },
  tab: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof typography;

/** Text that is already large, or sits in a fixed shape, scales less. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  hero: 1.15,
  title: 1.3,
  section: 1.6,
  badge: 1.3,
  tab: 1.1,
};

export type ToneName =
  'neutral' | 'accent' | 'clear' | 'watch' | 'caution' | 'disrupted' | 'event';

/** `text` reads at 4.5:1 on `tint`, on a card and on the background. */
export interface Tone {
  text: string;
  tint: string;
  fill: string;
}

export interface Theme {
  isDark: boolean;
  colors: {
    background: string;
    card: string;
    border: string;
    text: string;
    secondaryText: string;
    /** Text on the accent fill. */
    onAccent: string;
  };
  tones: Record<ToneName, Tone>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#F2F2F7',
    card: '#FFFFFF',
    border: '#E5E5EA',
    text: '#111113',
    secondaryText: '#636366',
    onAccent: '#FFFFFF',
  },
  tones: {
    neutral: { text: '#55555A', tint: '#E9E9EF', fill: '#8E8E93' },
    accent: { text: '#0761E0', tint: '#E6EFFC', fill: '#0761E0' },
    clear: { text: '#137333', tint: '#E4F6E9', fill: '#34C759' },
    watch: { text: '#7A5C00', tint: '#FFF5CC', fill: '#FFCC00' },
    caution: { text: '#A84A00', tint: '#FFEBD6', fill: '#FF9500' },
    disrupted: { text: '#C4201A', tint: '#FFE5E3', fill: '#FF3B30' },
    event: { text: '#7A35C2', tint: '#F2E8FD', fill: '#AF6BF5' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#1C1C1E',
    card: '#2C2C2E',
    border: '#3F3F42',
    text: '#FFFFFF',
    secondaryText: '#AEAEB2',
    onAccent: '#FFFFFF',
  },
  tones: {
    neutral: { text: '#C7C7CC', tint: '#3A3A3D', fill: '#8E8E93' },
    accent: { text: '#64A8FF', tint: '#172B47', fill: '#0761E0' },
    clear: { text: '#30D158', tint: '#173523', fill: '#30D158' },
    watch: { text: '#FFD60A', tint: '#3A3310', fill: '#FFD60A' },
    caution: { text: '#FF9F0A', tint: '#3D2B12', fill: '#FF9F0A' },
    disrupted: { text: '#FF7A70', tint: '#42201E', fill: '#FF453A' },
    event: { text: '#D0A2FF', tint: '#35234A', fill: '#D0A2FF' },
  },
};

/** The map is dark in both themes. */
export const mapColors = {
  land: '#16181D',
  street: '#282C34',
  arterial: '#3F4550',
  water: '#152B44',
};

/** Environment Canada's official alert colours. */
export const alertColors = {
  yellow: '#FFD60A',
  orange: '#FF9500',
  red: '#D10000',
  grey: '#636366',
};

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';
export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.24)';
