import {useEffect} from 'react';
import {useListInboxEventsQuery} from 'data/api';
import {notifyOnce, suppressNotification} from 'data/notifications/notifyOnce';
import {
  inboxHidden,
  inboxShown,
  isListedInInbox,
} from 'data/notifications/visibleContent';
import {useAppDispatch} from 'data/redux/hooks';
import {useIsVisible} from 'navigation/useIsVisible';
import {useServices} from 'services/context';

/**
 * While the inbox is visible, clears and silences the notifications, and
 * prevents background fetch from announcing later what it has displayed.
 */
export function useInboxPresence(): void {
  const dispatch = useAppDispatch();
  const {notifications} = useServices();
  const isVisible = useIsVisible();
  const {currentData} = useListInboxEventsQuery(undefined, {skip: !isVisible});

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    dispatch(inboxShown());
    // A notification that remains is harmless.
    notifications.dismissAll().catch(() => {});
    return () => {
      dispatch(inboxHidden());
    };
  }, [dispatch, isVisible, notifications]);

  useEffect(() => {
    currentData?.events.forEach(event =>
      dispatch(
        isListedInInbox(event)
          ? suppressNotification(event)
          : notifyOnce(event),
      ),
    );
  }, [currentData, dispatch]);
}
