// Google's terms require its logo, at the map's bottom left, to stay visible.

import { spacing } from '../theme/theme';

/** The height of the strip that holds the logo, which no control or sheet may cover. */
export const LOGO_CLEARANCE = spacing.xxl + spacing.xs;
