// The text of the City Signal badge.

import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import type { SignalResult } from '../../domain/signal/signalResult';
import { describeMissingSources } from '../../helpers/feedStatus';
import { TERM_ICONS } from './signalStyles';

const MAX_REASON_COUNT = 3;

export interface SignalLine {
  icon: LucideIcon;
  text: string;
  points?: number;
}

export function formatLevel({ isChecking, level }: SignalResult): string {
  return level ?? (isChecking ? 'Checking…' : "Can't confirm");
}

function describeEvidence(result: SignalResult): SignalLine[] {
  if (result.missingLabels.length === 0) {
    return result.score === 0 && result.notices.length === 0
      ? [{ icon: CircleCheck, text: 'No warnings or disruptions near you now' }]
      : [];
  }
  const prefix = result.level ? 'May be incomplete. ' : '';
  return [
    result.isChecking
      ? { icon: RefreshCw, text: `${prefix}Getting the latest updates` }
      : {
          icon: RefreshCwOff,
          text: prefix + describeMissingSources(result.missingLabels),
        },
  ];
}

/** The top three reasons, the notices, then what is missing. */
export function listSignalLines(result: SignalResult): SignalLine[] {
  return [
    ...result.reasons.slice(0, MAX_REASON_COUNT).map(term => ({
      icon: TERM_ICONS[term.kind],
      text: term.reason,
      points: term.points,
    })),
    ...result.notices.map(text => ({ icon: Info, text })),
    ...describeEvidence(result),
  ];
}
