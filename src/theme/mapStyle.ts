// The look of what is drawn on the map, which is dark in both themes.

import { darkTheme } from './theme';

export const markerColors = {
  cluster: darkTheme.tones.caution.fill,
  user: '#0A84FF',
};

export const MAP_LINE_WIDTH = 4;
