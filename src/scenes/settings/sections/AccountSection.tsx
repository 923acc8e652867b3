import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {OwnerNameField} from 'components/OwnerNameField';
import {SheetRow} from 'components/SheetRow';
import {Text} from 'components/Text';
import {useSession} from 'data/session';
import {playerNameSchema} from 'domain/text';
import {useTranslation} from 'i18n';
import type {SettingsViewModel} from '../useSettingsViewModel';

const guestFormSchema = z.object({name: playerNameSchema});

function GuestNameForm({
  name,
  onSave,
}: {
  name: string;
  onSave: (name: string) => void;
}) {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(guestFormSchema),
    defaultValues: {name},
  });
  const submitForm = handleSubmit(values => onSave(values.name));
  return (
    <>
      <OwnerNameField
        testID="guest-name"
        control={control}
        name="name"
        label={t('play.setup.ownerName')}
        onSubmitEditing={submitForm}
      />
      <Button
        testID="save-guest-name"
        variant="accent"
        label={t('common.save')}
        onPress={submitForm}
      />
    </>
  );
}

export function AccountSection({
  viewModel,
}: {
  viewModel: SettingsViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user} = useSession();
  const {guestName} = viewModel.settings;

  if (user?.displayName) {
    return (
      <ListGroup>
        <ListRow
          testID="edit-profile"
          leading={<Avatar name={user.displayName} size={56} />}
          title={user.displayName}
          subtitle={
            <>
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {user.email}
              </Text>
              <Text variant="captionStrong" color="gold">
                {t('account.profile.editTitle')}
              </Text>
            </>
          }
          onPress={() => navigation.navigate('Profile')}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <SheetRow
        testID="edit-guest-name"
        leading={<Avatar name={guestName} />}
        title={guestName || t('account.settings.guest')}
        subtitle={t('account.settings.changeName')}
        sheetTitle={t('account.settings.changeName')}>
        {closeSheet => (
          <GuestNameForm
            name={guestName}
            onSave={name => {
              viewModel.changeSettings({guestName: name});
              closeSheet();
            }}
          />
        )}
      </SheetRow>
      <ListRow
        testID="settings-sign-in"
        icon="login"
        title={t('common.signIn')}
        subtitle={t('account.settings.signInHint')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </ListGroup>
  );
}
