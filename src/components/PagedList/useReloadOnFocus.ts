import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

/** Calls `reload` whenever the screen gains the focus. A tab stays mounted, so its list ages. */
export function useReloadOnFocus(reload: () => Promise<unknown>): void {
  const isFocused = useIsFocused();
  const reloadList = useEffectEvent(reload);
  useEffect(() => {
    if (isFocused) {
      void reloadList();
    }
  }, [isFocused]);
}
