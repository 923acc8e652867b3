import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {OfflineBanner} from 'components/OfflineBanner';
import {Screen} from 'components/Screen';
import type {User} from 'data/api';
import {useSession} from 'data/session';
import {useTranslation} from 'i18n';
import {useConfirmSignOut} from 'scenes/settings/useConfirmSignOut';
import {DiscoveryFields} from './fields/DiscoveryFields';
import {IdentityFields} from './fields/IdentityFields';
import {useProfileViewModel} from './useProfileViewModel';

function ProfileForm({user}: {user: User}) {
  const {t} = useTranslation();
  const {form, isSetup, isOnline, submitForm} = useProfileViewModel(user);
  const confirmSignOut = useConfirmSignOut();
  const {errors, isSubmitting} = form.formState;
  const saveError = errors.root?.message;

  return (
    <Screen
      header={
        <Header
          showBack={!isSetup}
          title={t(
            isSetup
              ? 'account.profile.setupTitle'
              : 'account.profile.editTitle',
          )}
        />
      }
      footer={
        <>
          {saveError && (
            <Banner testID="save-error" tone="error" message={saveError} />
          )}
          <Button
            testID="save-profile"
            variant="primary"
            label={t(
              isSetup ? 'account.profile.finishSetup' : 'account.profile.save',
            )}
            loading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }>
      {!isOnline && <OfflineBanner message={t('account.profile.offline')} />}
      <IdentityFields control={form.control} />
      <DiscoveryFields control={form.control} />
      {isSetup && (
        <Button
          testID="sign-out"
          variant="text"
          size="medium"
          label={t('account.signOut.action')}
          onPress={confirmSignOut}
        />
      )}
    </Screen>
  );
}

export function ProfileScene(): ReactElement | null {
  const {user} = useSession();
  return user && <ProfileForm user={user} />;
}
