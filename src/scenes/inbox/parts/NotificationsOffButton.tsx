import {useEffect, useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {useConfirm} from 'components/ConfirmDialog';
import {useLinkFailureToast} from 'components/LinkFailureToast';
import {selectCanBeContacted} from 'data/notifications/canBeContacted';
import {useAppSelector} from 'data/redux/hooks';
import {useTranslation} from 'i18n';
import {useIsVisible} from 'navigation/useIsVisible';
import {useServices} from 'services/context';

/** Reads the permission whenever the screen becomes visible, such as after the system settings. */
function useIsPermissionDenied(): boolean {
  const {notifications} = useServices();
  const isVisible = useIsVisible();
  // Android also reports a denial before the first request.
  const hasRequestedPermission = useAppSelector(selectCanBeContacted);
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (isVisible && hasRequestedPermission) {
      notifications
        .isPermissionDenied()
        .then(setIsDenied)
        .catch(() => setIsDenied(false));
    }
  }, [hasRequestedPermission, isVisible, notifications]);

  return hasRequestedPermission && isDenied;
}

/** Says that notifications are denied, and leads to the system settings. */
export function NotificationsOffButton(): ReactElement | null {
  const {t} = useTranslation();
  const {links} = useServices();
  const confirm = useConfirm();
  const showLinkFailure = useLinkFailureToast();
  const isDenied = useIsPermissionDenied();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('community.inbox.notificationsOff.title'),
      message: t('community.inbox.notificationsOff.message'),
      confirmLabel: t('community.inbox.notificationsOff.openSettings'),
      cancelLabel: t('community.inbox.notificationsOff.dismiss'),
    });
    if (isConfirmed) {
      await links.openAppSettings().catch(showLinkFailure);
    }
  }

  if (!isDenied) {
    return null;
  }
  return (
    <Button
      testID="notifications-off"
      size="small"
      icon="bell-off-outline"
      color="textMuted"
      label={t('community.inbox.notificationsOff.label')}
      onPress={offerSettings}
    />
  );
}
