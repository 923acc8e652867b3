import {useNavigation} from '@react-navigation/native';
import type {Break} from 'domain/record/types';

/** Returns a function that opens a break's match, or its form if it has no match. */
export function useOpenBreak(): (savedBreak: Break) => void {
  const navigation = useNavigation();
  return ({id, matchId}) => {
    if (matchId === null) {
      navigation.navigate('BreakForm', {breakId: id});
    } else {
      navigation.navigate('MatchDetail', {matchId});
    }
  };
}
