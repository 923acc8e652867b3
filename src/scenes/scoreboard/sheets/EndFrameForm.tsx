import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {ChipGroup} from 'components/ChipGroup';
import {Text} from 'components/Text';
import {formatScore, getLeader, PLAYERS} from 'domain/scoring';
import {useTranslation} from 'i18n';
import type {ShotFormProps} from './types';

export function EndFrameForm({
  frame,
  names,
  onSubmit,
}: ShotFormProps): ReactElement {
  const {t} = useTranslation();
  const [winner, setWinner] = useState(getLeader(frame.scores));
  return (
    <>
      <Text variant="display" align="center">
        {formatScore(frame.scores)}
      </Text>
      <ChipGroup
        label={t('scoreboard.endFrame.question')}
        options={PLAYERS.map(player => ({
          value: player,
          label: names[player],
          testID: `winner-${player}`,
        }))}
        value={winner}
        onChange={setWinner}
      />
      <Button
        testID="confirm-end-frame"
        variant="accent"
        label={t('scoreboard.endFrame.submit')}
        disabled={!winner}
        onPress={() => winner && onSubmit({kind: 'endFrame', winner})}
      />
    </>
  );
}
