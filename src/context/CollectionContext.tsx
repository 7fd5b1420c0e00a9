// The home's pickups and their reminders, computed once for every screen.
// Reminders stay in step whichever screen is open.

import type { ReactElement, ReactNode } from 'react';
import {
  type HomeCollection,
  useHomeCollection,
} from '../hooks/useHomeCollection';
import { type Reminders, useReminders } from '../hooks/useReminders';
import { createRequiredContext } from './createRequiredContext';

const [CollectionContext, useCollection] = createRequiredContext<
  HomeCollection & { reminders: Reminders }
>('CollectionContext');

export { useCollection };

interface Props {
  children: ReactNode;
}

export function CollectionProvider({ children }: Props): ReactElement {
  const collection = useHomeCollection();
  const reminders = useReminders(collection);
  return (
    <CollectionContext value={{ ...collection, reminders }}>
      {children}
    </CollectionContext>
  );
}
