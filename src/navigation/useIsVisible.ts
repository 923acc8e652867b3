import {useIsFocused} from '@react-navigation/native';
import {selectIsForeground} from 'data/redux/device';
import {useAppSelector} from 'data/redux/hooks';

/** True while the calling screen has the focus and the app is in the foreground. */
export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  return useAppSelector(selectIsForeground) && isFocused;
}
