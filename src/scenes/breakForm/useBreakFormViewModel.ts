import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';
import {useConfirm} from 'components/ConfirmDialog';
import {deleteBreak, saveBreak} from 'data/redux/record';
import {
  BREAK_ERROR_CODES,
  breakFormSchema,
  matchBreakFormSchema,
  type BreakFormInput,
  type BreakFormValues,
} from 'domain/record/breakFormSchema';
import type {Break} from 'domain/record/types';
import {useTranslation} from 'i18n';
import {useUnsavedChangesGuard} from 'navigation/useUnsavedChangesGuard';
import {useRecordEdit} from 'scenes/record/useRecordEdit';
import {applyFormValues, getDefaultValues} from './breakFormValues';

export interface BreakFormViewModel {
  control: Control<BreakFormInput, unknown, BreakFormValues>;
  isSubmitting: boolean;
  getError: (
    name: keyof BreakFormInput,
    limits?: {maxLength: number},
  ) => string | undefined;
  submitForm: () => Promise<void>;
  confirmDeletion: (savedBreak: Break) => Promise<void>;
}

/** Edits `savedBreak`, or adds a break if it is undefined. */
export function useBreakFormViewModel(
  savedBreak: Break | undefined,
): BreakFormViewModel {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const editRecord = useRecordEdit();
  // One ID for the life of the form makes a repeated submit add nothing.
  const [breakId] = useState(() => savedBreak?.id ?? createUuid());
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(
      savedBreak?.matchId ? matchBreakFormSchema : breakFormSchema,
    ),
    defaultValues: getDefaultValues(savedBreak),
  });
  const {errors, isDirty, isSubmitting} = formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty);

  function closeForm() {
    allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function saveValues(values: BreakFormValues) {
    closeForm();
    const content = {...applyFormValues(savedBreak, values), id: breakId};
    await editRecord(saveBreak(content), t('record.breakForm.saved'));
  }

  async function confirmDeletion({id, points}: Break) {
    const isConfirmed = await confirm({
      title: t('record.breakForm.deleteTitle'),
      message: t('record.breakForm.deleteMessage', {points}),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      closeForm();
      await editRecord(deleteBreak(id), t('record.breakForm.deleted'));
    }
  }

  return {
    control,
    isSubmitting,
    getError: (name, limits) => {
      const code = BREAK_ERROR_CODES.find(
        candidate => candidate === errors[name]?.message,
      );
      return code && t(`record.breakForm.errors.${code}`, limits);
    },
    submitForm: handleSubmit(saveValues),
    confirmDeletion,
  };
}
