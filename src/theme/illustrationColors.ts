// The shape of photos, and the colours of the illustrations that replace them.

export const PHOTO_ASPECT_RATIO = 16 / 9;

export interface IllustrationPalette {
  skyTop: string;
  skyBottom: string;
  /** Buildings and land, from the horizon to the foreground. */
  far: string;
  middle: string;
  near: string;
  /** Figures and outlines. */
  ink: string;
  /** Paper, paint and snow. */
  paper: string;
  accent: string;
  secondAccent: string;
  /** The sun or moon, lamps and windows. */
  glow: string;
  foliage: string;
  grass: string;
  water: string;
  ice: string;
  skin: string;
}

/** Neighbouring cards take successive palettes. */
export type PaletteSet = [IllustrationPalette, ...IllustrationPalette[]];

const DAY = {
  paper: '#FFFFFF',
  glow: '#FFD977',
  foliage: '#2F8F76',
  grass: '#5CB983',
  water: '#35AEE2',
  ice: '#DDF0FB',
  skin: '#D99A6C',
};

const NIGHT = {
  paper: '#DDE3F2',
  glow: '#FFD27A',
  foliage: '#1B5C57',
  grass: '#27805F',
  water: '#1B76B3',
  ice: '#93B4D9',
  skin: '#C4875C',
};

export const lightPalettes: PaletteSet = [
  {
    ...DAY,
    skyTop: '#8EC5FA',
    skyBottom: '#E6F3FF',
    far: '#A9C8EE',
    middle: '#6C97D6',
    near: '#35589E',
    ink: '#1B2C57',
    accent: '#F2594B',
    secondAccent: '#FFB938',
  },
  {
    ...DAY,
    skyTop: '#FFB199',
    skyBottom: '#FFEFD2',
    far: '#F3B5A0',
    middle: '#D0808A',
    near: '#7D4670',
    ink: '#3F2447',
    accent: '#1F7AE0',
    secondAccent: '#F2594B',
  },
  {
    ...DAY,
    skyTop: '#B9AEF5',
    skyBottom: '#FCE8F3',
    far: '#C6B6EC',
    middle: '#9180D4',
    near: '#54479E',
    ink: '#2A2259',
    accent: '#F5822E',
    secondAccent: '#17A99A',
  },
];

export const darkPalettes: PaletteSet = [
  {
    ...NIGHT,
    skyTop: '#0E1B40',
    skyBottom: '#35589B',
    far: '#274480',
    middle: '#3D5FA6',
    near: '#1A2C5C',
    ink: '#0B1330',
    accent: '#F2695C',
    secondAccent: '#F5B544',
  },
  {
    ...NIGHT,
    skyTop: '#2B1745',
    skyBottom: '#B8596A',
    far: '#7A3D63',
    middle: '#8F4F7A',
    near: '#42224D',
    ink: '#1F0F2B',
    accent: '#4C9BF0',
    secondAccent: '#F2795C',
  },
  {
    ...NIGHT,
    skyTop: '#0B2236',
    skyBottom: '#27777F',
    far: '#1C5968',
    middle: '#2F7387',
    near: '#123A4D',
    ink: '#071B29',
    accent: '#F5924A',
    secondAccent: '#B79CF7',
  },
];
