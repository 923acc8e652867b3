import {useConfirm} from 'components/ConfirmDialog';
import {useAppSelector} from 'data/redux/hooks';
import {useSession} from 'data/session';
import {selectPendingCount, selectRefusedRecords} from 'data/sync';
import {useTranslation} from 'i18n';

/** Returns a function that signs out after a dialog, which counts the unsynced records. */
export function useConfirmSignOut(): () => Promise<void> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {signOut} = useSession();
  const unsyncedCount = useAppSelector(
    state => selectPendingCount(state) + selectRefusedRecords(state).length,
  );

  return async () => {
    const isConfirmed = await confirm({
      title: t('account.signOut.title'),
      message:
        unsyncedCount > 0
          ? t('account.signOut.pendingMessage', {count: unsyncedCount})
          : t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
    });
    if (isConfirmed) {
      await signOut();
    }
  };
}
