// The colour of each air quality risk band.

import type { AqhiRisk } from '../../domain/weather/airQuality';
import type { ToneName } from '../../theme/theme';

export const AQHI_TONES: Record<AqhiRisk, ToneName> = {
  low: 'clear',
  moderate: 'watch',
  high: 'caution',
  very_high: 'disrupted',
};
