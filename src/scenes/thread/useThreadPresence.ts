import {useEffect} from 'react';
import {api} from 'data/api';
import {threadHidden, threadShown} from 'data/notifications/visibleContent';
import {selectIsOnline} from 'data/redux/device';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {useIsVisible} from 'navigation/useIsVisible';

/** While the thread is visible, silences its notifications and marks its messages as read. */
export function useThreadPresence(
  playerId: string,
  latestUnreadId: string | undefined,
): void {
  const dispatch = useAppDispatch();
  const isVisible = useIsVisible();
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    dispatch(threadShown(playerId));
    return () => {
      dispatch(threadHidden(playerId));
    };
  }, [dispatch, isVisible, playerId]);

  useEffect(() => {
    if (isVisible && isOnline && latestUnreadId) {
      void dispatch(
        api.endpoints.markThreadRead.initiate({id: playerId}, {track: false}),
      );
    }
  }, [dispatch, isOnline, isVisible, latestUnreadId, playerId]);
}
