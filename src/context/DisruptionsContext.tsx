// Ranks the disruptions once for Today, Closures, the map and the scan.

import type { ReactElement, ReactNode } from 'react';
import {
  type Disruptions,
  useGatherDisruptions,
} from '../hooks/useGatherDisruptions';
import { createRequiredContext } from './createRequiredContext';

const [DisruptionsContext, useDisruptions] =
  createRequiredContext<Disruptions>('DisruptionsContext');

export { useDisruptions };

interface Props {
  children: ReactNode;
}

export function DisruptionsProvider({ children }: Props): ReactElement {
  return (
    <DisruptionsContext value={useGatherDisruptions()}>
      {children}
    </DisruptionsContext>
  );
}
