import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Ball} from 'components/Ball';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {BLACK, PLAYERS} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {FittedText} from '../board/FittedText';
import type {ViewModelProps} from '../useScoreboardViewModel';
import {cardStyles} from './cardStyles';

export function RespotCard({viewModel}: ViewModelProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card variant="cloth" style={cardStyles.card}>
      <View style={cardStyles.row}>
        <Ball value={BLACK} size={44} label={BLACK} />
        <View style={cardStyles.flexible}>
          <FittedText role="heading" variant="heading">
            {t('scoreboard.shots.respotBlack')}
          </FittedText>
          <FittedText color="textOnCloth">
            {t('scoreboard.respot.question')}
          </FittedText>
        </View>
      </View>
      <View style={cardStyles.row}>
        {PLAYERS.map(player => (
          <Button
            key={player}
            {...viewModel.getShotControlProps({
              kind: 'respotBlack',
              firstPlayer: player,
            })}
            testID={`respot-${player}`}
            label={viewModel.names[player]}
            aria-label={t('scoreboard.respot.first', {
              name: viewModel.names[player],
            })}
            style={cardStyles.flexible}
          />
        ))}
      </View>
    </Card>
  );
}
