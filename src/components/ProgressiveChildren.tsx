// Shows the children that fill the viewport in the first frame. The others
// render after it, in time slices that a touch can interrupt.

import { Children, type ReactNode, useDeferredValue } from 'react';

interface Props {
  /** Children that are false or null do not count. Defaults to all. */
  initialCount?: number;
  children: ReactNode;
}

export function ProgressiveChildren({
  initialCount = Infinity,
  children,
}: Props): ReactNode {
  const allChildren = Children.toArray(children);
  // Any initial value schedules a second render, even with nothing to add.
  const renderedCount = useDeferredValue(
    Infinity,
    allChildren.length > initialCount ? initialCount : undefined
  );
  return allChildren.slice(0, renderedCount);
}
