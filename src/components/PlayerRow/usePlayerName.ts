import type {PlayerReference} from 'data/api';
import {useAppSelector} from 'data/redux/hooks';
import {selectUserId} from 'data/session';
import {useTranslation} from 'i18n';

/** The display name of `player`, marked if it is the user. */
export function usePlayerName({id, displayName}: PlayerReference): string {
  const {t} = useTranslation();
  const isUser = useAppSelector(selectUserId) === id;
  return isUser ? t('community.ownName', {name: displayName}) : displayName;
}
