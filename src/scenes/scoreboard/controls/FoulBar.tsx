import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from 'components/Icon';
import {Touchable} from 'components/Touchable';
import {FOUL_VALUES} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {colors, radii} from 'theme';
import {FittedText} from '../board/FittedText';
import {ROW_HEIGHTS} from '../layout';
import type {ViewModelProps} from '../useScoreboardViewModel';

export function FoulBar({viewModel}: ViewModelProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.bar}>
      <View aria-hidden style={styles.title}>
        <Icon name="alert-outline" color="warning" />
        <FittedText variant="rowTitle" color="warning">
          {t('scoreboard.foul')}
        </FittedText>
      </View>
      {FOUL_VALUES.map(value => (
        <View key={value} style={styles.segment}>
          <Touchable
            testID={`foul-${value}`}
            style={styles.button}
            pressedStyle={styles.pressed}
            disabledStyle={styles.disabled}
            {...viewModel.getShotControlProps({kind: 'foul', value})}>
            <FittedText variant="headline" color="warning" align="center">
              {value}
            </FittedText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: ROW_HEIGHTS.fouls,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.warningBorder,
    backgroundColor: colors.warningTint,
  },
  title: {
    flex: 1.65,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  segment: {flex: 1, borderLeftWidth: 1, borderColor: colors.warningBorder},
  button: {flex: 1, justifyContent: 'center'},
  pressed: {backgroundColor: colors.warningBorder},
  disabled: {opacity: 0.25},
});
