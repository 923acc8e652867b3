import {useEffect} from 'react';
import {useListInboxEventsQuery} from 'data/api';
import {suppressNotification} from 'data/notifications/notifyOnce';
import {useAppDispatch} from 'data/redux/hooks';
import {useServices} from 'services/context';

/**
 * Clears the notifications when the inbox becomes visible, and prevents
 * background fetch from announcing later what the inbox has displayed.
 */
export function useSeenNotifications(isVisible: boolean): void {
  const dispatch = useAppDispatch();
  const {notifications} = useServices();
  const {currentData} = useListInboxEventsQuery(undefined, {skip: !isVisible});

  useEffect(() => {
    if (isVisible) {
      void notifications.dismissAll();
    }
  }, [isVisible, notifications]);

  useEffect(() => {
    currentData?.events.forEach(event => dispatch(suppressNotification(event)));
  }, [currentData, dispatch]);
}
