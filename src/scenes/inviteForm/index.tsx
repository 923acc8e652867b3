import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {FormTextField} from 'components/FormTextField';
import {Header} from 'components/Header';
import {ListGroup} from 'components/ListGroup';
import {OfflineBanner} from 'components/OfflineBanner';
import {Screen} from 'components/Screen';
import {VenueField} from 'components/VenueField';
import {MAX_NOTE_LENGTH} from 'domain/text';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'navigation/routes';
import {Addressee} from './Addressee';
import {TimeFields} from './TimeFields';
import {useInviteFormViewModel} from './useInviteFormViewModel';

export function InviteFormScene(props: SceneProps<'InviteForm'>): ReactElement {
  const {t} = useTranslation();
  const viewModel = useInviteFormViewModel(props);
  const {kind, control, isOnline, submitError} = viewModel;
  const {field: venueField} = useController({control, name: 'venue'});

  return (
    <Screen
      testID="invite-form"
      header={<Header title={t(`community.inviteForm.${kind}.title`)} />}
      footer={
        <>
          {!isOnline && (
            <OfflineBanner message={t('community.inviteForm.offline')} />
          )}
          {isOnline && submitError && (
            <Banner testID="submit-error" tone="error" message={submitError} />
          )}
          <Button
            testID="send-invite"
            variant="primary"
            icon="send"
            label={t(`community.inviteForm.${kind}.submit`)}
            loading={viewModel.isSubmitting}
            disabled={!isOnline}
            onPress={viewModel.submitForm}
          />
        </>
      }>
      <Addressee params={props.route.params} />
      <TimeFields
        kind={kind}
        control={control}
        onChange={viewModel.revalidateTimes}
      />
      {kind === 'direct' && (
        <ListGroup>
          <VenueField
            label={t('community.inviteForm.venue')}
            value={venueField.value}
            onChange={venueField.onChange}
          />
        </ListGroup>
      )}
      <FormTextField
        testID="invite-message"
        control={control}
        name="message"
        label={t('community.inviteForm.message')}
        placeholder={t(`community.inviteForm.${kind}.placeholder`)}
        multiline
        characterLimit={MAX_NOTE_LENGTH}
        error={
          viewModel.isMessageTooLong
            ? t('community.tooLong', {count: MAX_NOTE_LENGTH})
            : undefined
        }
      />
    </Screen>
  );
}
