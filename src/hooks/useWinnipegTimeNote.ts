// The note that accompanies clock times on a device set to another zone.

import { useDependencies } from '../context/DependenciesContext';
import { WINNIPEG_OFFSET_MS } from '../domain/time/winnipegTime';

export function useWinnipegTimeNote(): string | null {
  const { clock } = useDependencies();
  return clock.getUtcOffsetMs() === WINNIPEG_OFFSET_MS ? null : 'Winnipeg time';
}
