import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useConfirm} from 'components/ConfirmDialog';
import {MenuButton} from 'components/MenuButton';
import {useReportAction} from 'components/ReportSheet';
import {useRequestToast} from 'components/RequestToast';
import {useBlockPlayerMutation, type PlayerReference} from 'data/api';
import {useTranslation} from 'i18n';

/** The header menu of a screen about `player`, with Report and Block. */
export function PlayerMenu({player}: {player: PlayerReference}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showOutcome = useRequestToast();
  const reportAction = useReportAction('player', player.id);
  const [blockPlayer] = useBlockPlayerMutation();
  const name = player.displayName;

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('community.block.title', {name}),
      message: t('community.block.message'),
      confirmLabel: t('community.block.action'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const isBlocked = await showOutcome(
      blockPlayer({id: player.id}).unwrap(),
      t('community.block.done', {name}),
    );
    // The screens below this one may be about the same player.
    if (isBlocked && navigation.isFocused()) {
      navigation.dispatch(StackActions.popToTop());
    }
  }

  const blockAction = {
    id: 'block',
    title: t('community.block.action'),
    destructive: true,
    onPress: confirmBlock,
  };
  return (
    <MenuButton testID="player-menu" actions={[reportAction, blockAction]} />
  );
}
