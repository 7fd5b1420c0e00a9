// The colour and icon of each signal level and term.

import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleParkingOff from 'lucide-react-native/icons/circle-parking-off';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Construction from 'lucide-react-native/icons/construction';
import Eye from 'lucide-react-native/icons/eye';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Ticket from 'lucide-react-native/icons/ticket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wind from 'lucide-react-native/icons/wind';
import type { SignalLevel, TermKind } from '../../domain/signal/signalResult';
import type { ToneName } from '../../theme/theme';

interface LevelStyle {
  icon: LucideIcon;
  tone: ToneName;
}

const LEVEL_STYLES: Record<SignalLevel, LevelStyle> = {
  Clear: { icon: Check, tone: 'clear' },
  Watch: { icon: Eye, tone: 'watch' },
  Caution: { icon: TriangleAlert, tone: 'caution' },
  Disrupted: { icon: OctagonAlert, tone: 'disrupted' },
};

export function getLevelStyle(level: SignalLevel | null): LevelStyle {
  return level
    ? LEVEL_STYLES[level]
    : { icon: CircleQuestionMark, tone: 'neutral' };
}

export const TERM_ICONS: Record<TermKind, LucideIcon> = {
  alert: CloudAlert,
  ban: CircleParkingOff,
  nearby: Construction,
  aqhi: Wind,
  event: Ticket,
};
