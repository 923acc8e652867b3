import Slider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {Icon} from 'components/Icon';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {SectionLabel} from 'components/SectionLabel';
import {ToggleRow} from 'components/ToggleRow';
import {useTranslation} from 'i18n';
import {formatDecimal} from 'i18n/format';
import {colors} from 'theme';
import {styles} from '../styles';
import type {SettingsViewModel} from '../useSettingsViewModel';

const SPEECH_RATE_RANGE = {minimumValue: 0.5, maximumValue: 1.5, step: 0.1};

export function VoiceSection({
  viewModel,
}: {
  viewModel: SettingsViewModel;
}): ReactElement {
  const {t, language} = useTranslation();
  const {voiceEnabled, speechRate} = viewModel.settings;

  // The native slider reports single-precision values, such as 1.2000000477.
  const changeRate = (rate: number) =>
    viewModel.changeSettings({speechRate: Number(rate.toFixed(1))});

  return (
    <>
      <SectionLabel>{t('account.settings.voice')}</SectionLabel>
      <ListGroup>
        <ToggleRow
          testID="settings-voice"
          icon="volume-high"
          title={t('play.setup.voice')}
          subtitle={t('play.setup.voiceHint')}
          value={voiceEnabled}
          onChange={viewModel.changeVoice}
        />
        <View>
          <ListRow
            icon="speedometer"
            title={t('account.settings.speechRate')}
            subtitle={`${formatDecimal(speechRate, language)}×`}
            action={
              <Button
                testID="speak-sample"
                size="small"
                icon="play"
                label={t('account.settings.playSample')}
                onPress={viewModel.speakSample}
              />
            }
          />
          <View style={styles.sliderRow}>
            <Icon name="tortoise" color="textSecondary" />
            <Slider
              {...SPEECH_RATE_RANGE}
              testID="speech-rate"
              accessibilityLabel={t('account.settings.speechRate')}
              aria-valuenow={speechRate}
              value={speechRate}
              onValueChange={changeRate}
              tapToSeek
              minimumTrackTintColor={colors.accent}
              maximumTrackTintColor={colors.track}
              thumbTintColor={colors.text}
              style={styles.slider}
            />
            <Icon name="rabbit" color="textSecondary" />
          </View>
        </View>
      </ListGroup>
    </>
  );
}
