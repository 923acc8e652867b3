import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import type {PlayerReference} from 'data/api';
import {useTranslation} from 'i18n';

export function ContactButtons({
  player: {id, displayName},
}: {
  player: PlayerReference;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Button
        testID="send-note"
        icon="message-outline"
        label={t('community.player.sendNote')}
        onPress={() => navigation.navigate('Thread', {playerId: id})}
      />
      <Button
        testID="invite-to-game"
        variant="primary"
        icon="calendar-plus"
        label={t('community.player.invite')}
        onPress={() =>
          navigation.navigate('InviteForm', {recipient: {id, displayName}})
        }
      />
    </>
  );
}
