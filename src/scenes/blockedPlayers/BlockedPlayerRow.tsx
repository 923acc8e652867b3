import type {ReactElement} from 'react';
import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {ListRow} from 'components/ListRow';
import {useRequestToast} from 'components/RequestToast';
import {useUnblockPlayerMutation, type PlayerReference} from 'data/api';
import {useTranslation} from 'i18n';

export function BlockedPlayerRow({
  player: {id, displayName: name},
}: {
  player: PlayerReference;
}): ReactElement {
  const {t} = useTranslation();
  const showOutcome = useRequestToast();
  const [unblockPlayer, {isLoading}] = useUnblockPlayerMutation();
  return (
    <ListRow
      testID="blocked-player"
      leading={<Avatar name={name} />}
      title={name}
      action={
        <Button
          testID="unblock"
          size="small"
          label={t('community.block.unblock')}
          aria-label={t('community.block.unblockPlayer', {name})}
          loading={isLoading}
          onPress={() =>
            showOutcome(
              unblockPlayer({id}).unwrap(),
              t('community.block.undone', {name}),
            )
          }
        />
      }
    />
  );
}
