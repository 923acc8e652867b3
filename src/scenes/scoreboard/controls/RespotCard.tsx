import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Ball} from 'components/Ball';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {BLACK, PLAYERS} from 'domain/scoring';
import {countCodePoints} from 'domain/text';
import {useTranslation} from 'i18n';
import {radii, sizes, spacing} from 'theme';
import {FittedText, MAX_WRAPPED_FONT_SCALE} from '../board/FittedText';
import type {ViewModelProps} from '../useScoreboardViewModel';
import {cardStyles} from './cardStyles';

const MAX_FULL_SIZE_NAME_LENGTH = 14;

export function RespotCard({viewModel}: ViewModelProps): ReactElement {
  const {t} = useTranslation();
  const hasLongName = PLAYERS.some(
    player =>
      countCodePoints(viewModel.names[player]) > MAX_FULL_SIZE_NAME_LENGTH,
  );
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
            size={hasLongName ? 'small' : 'regular'}
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_WRAPPED_FONT_SCALE}
            style={styles.button}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: sizes.control,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
});
