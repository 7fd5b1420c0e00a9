// The state and actions of the form that adds, edits and deletes a commute.

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useDependencies } from '../context/DependenciesContext';
import {
  applyCommuteForm,
  createCommuteSchema,
  canSaveCommute,
  COMMUTE_LIMIT_MESSAGE,
  type CommuteFormValues,
  suggestCommuteLabel,
} from '../domain/commutes/commuteForm';
import {
  deleteCommute,
  saveCommute,
} from '../services/storage/commuteRepository';
import { useDiscardGuard } from './useDiscardGuard';
import { useExclusiveAction } from './useExclusiveAction';
import { useUserData, useWriteUserData } from './useUserData';

export type Endpoints = Pick<
  CommuteFormValues,
  'originPlaceId' | 'destPlaceId'
>;

export interface CommuteForm {
  form: UseFormReturn<CommuteFormValues>;
  isAtLimit: boolean;
  isSaving: boolean;
  /** Also updates the name, unless the user has written their own. */
  setEndpoints(endpoints: Partial<Endpoints>): void;
  submit(): Promise<void>;
  confirmDelete(): Promise<void>;
}

export function useCommuteForm(commuteId: string | undefined): CommuteForm {
  const navigation = useNavigation();
  const { confirmationDialog } = useDependencies();
  const { commutes, places, preferences } = useUserData();
  const writeUserData = useWriteUserData();
  // One id for the form's lifetime, so a repeated press cannot add a duplicate.
  const [id] = useState(() => commuteId ?? nanoid());
  const stored = commutes.find(commute => commute.id === id);
  const isAtLimit = !canSaveCommute(commutes, id);

  const form = useForm<CommuteFormValues>({
    resolver: zodResolver(createCommuteSchema(places)),
    defaultValues: {
      originPlaceId: stored?.originPlaceId ?? preferences.homePlaceId ?? '',
      destPlaceId: stored?.destPlaceId ?? '',
      mode: stored?.mode ?? preferences.travelMode,
      label: stored?.label ?? '',
    },
  });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  function setEndpoints(endpoints: Partial<Endpoints>): void {
    const previous = form.getValues();
    const next = { ...previous, ...endpoints };
    const options = { shouldDirty: true };
    form.setValue('originPlaceId', next.originPlaceId, options);
    form.setValue('destPlaceId', next.destPlaceId, options);
    if (['', suggestCommuteLabel(previous, places)].includes(previous.label)) {
      form.setValue('label', suggestCommuteLabel(next, places), options);
    }
    if (form.formState.isSubmitted) {
      form.trigger();
    }
  }

  async function writeAndClose(
    write: Parameters<typeof writeUserData>[0]
  ): Promise<void> {
    if ((await writeUserData(write)) && navigation.isFocused()) {
      disableGuard();
      navigation.goBack();
    }
  }

  const submit = form.handleSubmit(async values => {
    if (isAtLimit) {
      form.setError('root', { message: COMMUTE_LIMIT_MESSAGE });
      return;
    }
    const commute = applyCommuteForm(id, values, stored);
    await writeAndClose(database => saveCommute(database, commute));
  });

  async function confirmDelete(): Promise<void> {
    const isConfirmed =
      stored &&
      (await confirmationDialog.confirm({
        title: `Delete “${stored.label}”?`,
        message: 'Your saved places will stay.',
        confirmLabel: 'Delete',
      }));
    if (isConfirmed) {
      await writeAndClose(database => deleteCommute(database, id));
    }
  }

  const submission = useExclusiveAction(submit);
  const deletion = useExclusiveAction(confirmDelete);
  return {
    form,
    isAtLimit,
    setEndpoints,
    isSaving: submission.isRunning,
    submit: () => submission.run(),
    confirmDelete: deletion.run,
  };
}
