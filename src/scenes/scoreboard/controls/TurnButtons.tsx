import type {ComponentProps, ReactElement} from 'react';
import {Button} from 'components/Button';
import {useTranslation} from 'i18n';
import type {ViewModelProps} from '../useScoreboardViewModel';

type TurnButtonProps = ViewModelProps &
  Pick<ComponentProps<typeof Button>, 'icon' | 'size' | 'style'>;

export function UndoButton({
  viewModel,
  ...props
}: TurnButtonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Button
      testID="undo"
      icon="undo"
      numberOfLines={1}
      label={t('scoreboard.undo')}
      disabled={!viewModel.canUndo}
      onPress={viewModel.undoLastShot}
      {...props}
    />
  );
}

export function EndTurnButton({
  viewModel,
  ...props
}: TurnButtonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Button
      testID="end-turn"
      variant="accent"
      icon="swap-horizontal"
      numberOfLines={1}
      label={t('scoreboard.shots.endTurn')}
      {...viewModel.getShotControlProps({kind: 'endTurn'})}
      {...props}
    />
  );
}
