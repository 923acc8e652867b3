import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from 'services/context';

/** Opens the thread of each tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const {push} = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      push.onOpen(({fromId}) =>
        navigation.navigate('Thread', {playerId: fromId}),
      ),
    [navigation, push],
  );
}
