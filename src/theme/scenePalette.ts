// The colours of Onboarding's drawn scenes: a winter dawn, and the same at night.

export const dawnPalette = {
  sky: '#CFE2FC',
  haze: '#EAF0FD',
  horizon: '#FFE9D0',
  sun: '#FFC94D',
  cloud: '#FFFFFF',
  distant: '#B7CDF1',
  middle: '#86ABE8',
  near: '#4A85E4',
  ink: '#14336E',
  /** Thin lines and figures that must stand out against the sky. */
  line: '#14336E',
  window: '#E6EFFC',
  snow: '#FFFFFF',
  water: '#A5C8F7',
  road: '#5F7399',
  pine: '#2E8B73',
  stone: '#F6E3C3',
  skin: '#C98B62',
  paint: '#FFFFFF',
  cart: '#636366',
};

export type ScenePalette = typeof dawnPalette;

export const nightPalette: ScenePalette = {
  sky: '#0D1830',
  haze: '#1D2D57',
  horizon: '#3A4C84',
  sun: '#FFE9A8',
  cloud: '#2A3D6B',
  distant: '#22345F',
  middle: '#38559A',
  near: '#3D6FD0',
  ink: '#0B1630',
  line: '#BFD4F7',
  window: '#FFD978',
  snow: '#8497C2',
  water: '#1B3763',
  road: '#2A3350',
  pine: '#1F6B5E',
  stone: '#C9B896',
  skin: '#C98B62',
  paint: '#E6EDFA',
  cart: '#7C7C84',
};
