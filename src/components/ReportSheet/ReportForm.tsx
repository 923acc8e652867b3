import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, type ReactElement} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {ChipGroup} from 'components/ChipGroup';
import {FormTextField} from 'components/FormTextField';
import {useToast} from 'components/Toast';
import {useCreateReportMutation, type ReportInput} from 'data/api';
import {useSingleFlight} from 'data/api/useSingleFlight';
import {REPORT_REASONS, reportSchema} from 'domain/community/report';
import {MAX_NOTE_LENGTH} from 'domain/text';
import {useTranslation} from 'i18n';
import {getErrorMessage} from 'i18n/errors';

export type ReportSubject = Pick<ReportInput, 'subjectType' | 'subjectId'>;

interface ReportFormProps {
  subject: ReportSubject;
  /** Unsent comments by subject ID. They outlive the form, which unmounts with its sheet. */
  draftComments: Map<string, string>;
  onSent: () => void;
}

export function ReportForm({
  subject,
  draftComments,
  onSent,
}: ReportFormProps): ReactElement {
  const {subjectId} = subject;
  const {t} = useTranslation();
  const showToast = useToast();
  const [createReport, {error: requestError}] = useCreateReportMutation();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: {comment: draftComments.get(subjectId) ?? ''},
  });
  const {errors, isSubmitting} = formState;
  const {field: reasonField} = useController({control, name: 'reason'});
  const comment = useWatch({control, name: 'comment'});

  useEffect(() => {
    draftComments.set(subjectId, comment);
  }, [comment, draftComments, subjectId]);

  const submitReport = useSingleFlight(
    handleSubmit(async values => {
      const {error} = await createReport({
        reportInput: {...subject, ...values},
      });
      if (!error) {
        draftComments.delete(subjectId);
        showToast(t('community.report.done'));
        onSent();
      }
    }),
  );

  return (
    <>
      <ChipGroup
        label={t('community.report.reason')}
        layout="grid"
        options={REPORT_REASONS.map(value => ({
          value,
          label: t(`community.report.reasons.${value}`),
          testID: `reason-${value}`,
        }))}
        value={reasonField.value}
        onChange={reasonField.onChange}
        error={errors.reason && t('community.report.reasonRequired')}
      />
      <FormTextField
        testID="report-comment"
        control={control}
        name="comment"
        label={t('community.report.comment')}
        hint={t('community.report.explanation')}
        multiline
        characterLimit={MAX_NOTE_LENGTH}
        error={
          errors.comment && t('community.tooLong', {count: MAX_NOTE_LENGTH})
        }
      />
      {requestError && (
        <Banner
          testID="submit-error"
          tone="error"
          message={getErrorMessage(requestError, t)}
        />
      )}
      <Button
        testID="send-report"
        variant="accent"
        icon="flag-outline"
        label={t('community.report.submit')}
        loading={isSubmitting}
        onPress={() => submitReport()}
      />
    </>
  );
}
