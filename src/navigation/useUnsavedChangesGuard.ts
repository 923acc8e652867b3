import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useConfirm} from 'components/ConfirmDialog';
import {useTranslation} from 'i18n';

/**
 * Asks before the screen is removed while `hasUnsavedChanges` is true. Returns
 * a function that disables the guard; call it between a save and navigating.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    const canLeave =
      isDisabled.current ||
      (await confirm({
        title: t('common.unsavedChanges.title'),
        message: t('common.unsavedChanges.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.unsavedChanges.keepEditing'),
        destructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isDisabled.current = true;
  }, []);
}
