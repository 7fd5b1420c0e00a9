// "Delete all my data", behind its confirmation.

import { useDependencies } from '../context/DependenciesContext';
import { useEraseData } from '../context/SessionContext';

export function useConfirmEraseData(): () => Promise<void> {
  const { confirmationDialog } = useDependencies();
  const eraseData = useEraseData();
  return async () => {
    const isConfirmed = await confirmationDialog.confirm({
      title: 'Delete all your data?',
      message:
        "This erases your places, commutes, preferences and reminders from this phone. It can't be undone.",
      confirmLabel: 'Delete all',
    });
    if (isConfirmed) {
      eraseData();
    }
  };
}
