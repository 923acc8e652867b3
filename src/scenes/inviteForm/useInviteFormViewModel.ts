import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {v4 as createUuid, v5 as deriveUuid} from 'uuid';
import {useEnsureRulesAccepted} from 'components/RulesSheet';
import {useToast} from 'components/Toast';
import {useCreateInviteMutation} from 'data/api';
import {useSingleFlight} from 'data/api/useSingleFlight';
import {selectIsOnline} from 'data/redux/device';
import {useAppSelector} from 'data/redux/hooks';
import {
  createInviteSchema,
  getDefaultInviteTimes,
  getInviteWindow,
  type InviteFormValues,
  type InviteKind,
} from 'domain/community/invite';
import {useTranslation} from 'i18n';
import {getErrorMessage} from 'i18n/errors';
import type {SceneProps} from 'navigation/routes';
import {useUnsavedChangesGuard} from 'navigation/useUnsavedChangesGuard';

interface InviteFormViewModel {
  kind: InviteKind;
  control: Control<InviteFormValues>;
  isOnline: boolean;
  isMessageTooLong: boolean;
  isSubmitting: boolean;
  submitError: string | undefined;
  /** The time fields are validated together, so one can correct another's error. */
  revalidateTimes: () => void;
  submitForm: () => void;
}

export function useInviteFormViewModel({
  navigation,
  route: {params},
}: SceneProps<'InviteForm'>): InviteFormViewModel {
  const {t} = useTranslation();
  const showToast = useToast();
  const ensureRulesAccepted = useEnsureRulesAccepted();
  const [createInvite] = useCreateInviteMutation();
  const [formId] = useState(() => createUuid());
  const recipient = 'recipient' in params ? params.recipient : undefined;
  const kind = recipient ? 'direct' : 'open';

  const form = useForm<InviteFormValues>({
    resolver: zodResolver(createInviteSchema(kind)),
    defaultValues: {
      ...getDefaultInviteTimes(new Date()),
      venue: 'venue' in params ? params.venue : null,
      message: '',
    },
  });
  const {errors, isDirty, isSubmitted, isSubmitting} = form.formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty);

  async function sendInvite(values: InviteFormValues): Promise<void> {
    if (!(await ensureRulesAccepted())) {
      return;
    }
    const {start, end} = getInviteWindow(kind, values);
    const fields = {
      toId: recipient?.id,
      venueId: values.venue?.id,
      start: start.toISOString(),
      // The server sets the end of a direct invite.
      end: kind === 'open' ? end.toISOString() : undefined,
      message: values.message,
    };
    // The server ignores a repeated ID, so only an unchanged retry may repeat it.
    const id = deriveUuid(JSON.stringify(fields), formId);
    const {error} = await createInvite({inviteInput: {id, ...fields}});
    if (error) {
      form.setError('root', {message: getErrorMessage(error, t)});
      return;
    }
    showToast(t(`community.inviteForm.${kind}.done`));
    allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const submitForm = useSingleFlight(() => form.handleSubmit(sendInvite)());

  return {
    kind,
    control: form.control,
    isOnline: useAppSelector(selectIsOnline),
    isMessageTooLong: errors.message !== undefined,
    isSubmitting,
    submitError: errors.root?.message,
    revalidateTimes() {
      if (isSubmitted) {
        void form.trigger(['day', 'startTime', 'endTime']);
      }
    },
    submitForm,
  };
}
