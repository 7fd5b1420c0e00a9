// The look of what is drawn on the map, which is dark in both themes.

import { darkTheme, mapColors } from './theme';

interface StyleRule {
  featureType: string;
  elementType: string;
  stylers: object[];
}

export const markerColors = {
  cluster: darkTheme.tones.caution.fill,
  user: '#0A84FF',
};

export const MAP_LINE_WIDTH = 4;

const LABEL_COLOR = '#9AA1AD';

function buildColorRule(
  featureType: string,
  elementType: string,
  color: string
): StyleRule {
  return { featureType, elementType, stylers: [{ color }] };
}

function buildHiddenRule(featureType: string, elementType: string): StyleRule {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

/** Google's own icons are hidden, so that every pin on the map is the app's. */
export const GOOGLE_MAP_STYLE: StyleRule[] = [
  buildColorRule('all', 'geometry', mapColors.land),
  buildColorRule('all', 'labels.text.fill', LABEL_COLOR),
  buildColorRule('all', 'labels.text.stroke', mapColors.land),
  buildColorRule('road', 'geometry.fill', mapColors.street),
  buildColorRule('road.arterial', 'geometry.fill', mapColors.arterial),
  buildColorRule('road.highway', 'geometry.fill', mapColors.arterial),
  buildColorRule('water', 'geometry', mapColors.water),
  buildHiddenRule('poi', 'labels'),
  buildHiddenRule('transit', 'all'),
  buildHiddenRule('administrative.land_parcel', 'all'),
];
