// Shows the children that fill the viewport in the first frame. The others
// render after it, in time slices that a touch can interrupt.

import { Children, type ReactNode, useDeferredValue } from 'react';

interface Props {
  /** Children that are false or null do not count. Defaults to all. */
  initialCount?: number;
  children: ReactNode;
}

export function ProgressiveChildren({
  initialCount,
  children,
}: Props): ReactNode {
  const renderedCount = useDeferredValue(Infinity, initialCount);
  return Children.toArray(children).slice(0, renderedCount);
}
