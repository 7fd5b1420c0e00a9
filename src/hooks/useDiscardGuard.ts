// Asks before a form with unsaved changes is removed from the stack.

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDependencies } from '../context/DependenciesContext';

/**
 * Returns a function that disables the guard at once. Call it before
 * navigating away after a save or a delete.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { confirmationDialog } = useDependencies();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isDisabledRef.current ||
      (await confirmationDialog.confirm({
        title: 'Discard your changes?',
        message: "What you entered hasn't been saved.",
        confirmLabel: 'Discard',
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isDisabledRef.current = true;
  };
}
