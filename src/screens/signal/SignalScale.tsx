// The four levels and their scores, with the current one highlighted.

import type { ReactElement } from 'react';
import { ScaleBar } from '../../components/ScaleBar';
import {
  SIGNAL_LEVELS,
  type SignalLevel,
} from '../../domain/signal/signalResult';
import { getLevelStyle } from './signalStyles';

interface Props {
  currentLevel: SignalLevel | null;
}

export function SignalScale({ currentLevel }: Props): ReactElement {
  return (
    <ScaleBar
      steps={SIGNAL_LEVELS.map(({ level, range }) => ({
        label: level,
        detail: range,
        tone: getLevelStyle(level).tone,
        isCurrent: level === currentLevel,
      }))}
    />
  );
}
