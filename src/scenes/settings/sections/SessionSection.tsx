import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {useConfirm} from 'components/ConfirmDialog';
import {useToast} from 'components/Toast';
import {useSession} from 'data/session';
import {useTranslation} from 'i18n';
import {getErrorMessage} from 'i18n/errors';
import {styles} from '../styles';
import {useConfirmSignOut} from '../useConfirmSignOut';

export function SessionSection(): ReactElement | null {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const {user, deleteAccount} = useSession();
  const confirmSignOut = useConfirmSignOut();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('account.deletion.title'),
      message: t('account.deletion.message'),
      confirmLabel: t('account.deletion.action'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    setIsDeleting(true);
    try {
      await deleteAccount();
      showToast(t('account.deletion.done'));
    } catch (error) {
      setIsDeleting(false);
      showToast(
        t('account.deletion.failed', {reason: getErrorMessage(error, t)}),
        'error',
      );
    }
  }

  if (!user) {
    return null;
  }
  return (
    <View style={styles.sessionActions}>
      <Button
        testID="sign-out"
        icon="logout"
        label={t('account.signOut.action')}
        disabled={isDeleting}
        onPress={confirmSignOut}
      />
      <Button
        testID="delete-account"
        variant="danger"
        icon="trash-can-outline"
        label={t('account.deletion.action')}
        loading={isDeleting}
        onPress={confirmDeletion}
      />
    </View>
  );
}
