import {useToast} from 'components/Toast';
import {setVoiceEnabled} from 'data/redux/activeMatch';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {
  selectSettings,
  updateSettings,
  type Settings,
} from 'data/redux/settings';
import {useTranslation} from 'i18n';
import {useServices} from 'services/context';

export interface SettingsViewModel {
  settings: Settings;
  supportEmail: string;
  changeSettings: (changes: Partial<Settings>) => void;
  /** Also applies to the match in progress. */
  changeVoice: (voiceEnabled: boolean) => void;
  speakSample: () => void;
  contactSupport: () => void;
}

export function useSettingsViewModel(): SettingsViewModel {
  const {t, language} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {config, links, speech} = useServices();
  const settings = useAppSelector(selectSettings);
  const address = config.supportEmail;

  return {
    settings,
    supportEmail: address,
    changeSettings: changes => dispatch(updateSettings(changes)),
    changeVoice: voiceEnabled => {
      dispatch(updateSettings({voiceEnabled}));
      dispatch(setVoiceEnabled(voiceEnabled));
    },
    speakSample: () =>
      speech.speak(t('account.settings.sampleCall'), {
        language,
        rate: settings.speechRate,
      }),
    contactSupport: () =>
      links
        .openMail(address)
        .catch(() =>
          showToast(t('account.settings.noMailApp', {address}), 'info'),
        ),
  };
}
