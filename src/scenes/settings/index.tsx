import type {ReactElement} from 'react';
import {ChipGroup} from 'components/ChipGroup';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n';
import {AccountSection} from './sections/AccountSection';
import {LinksSection} from './sections/LinksSection';
import {SessionSection} from './sections/SessionSection';
import {VoiceSection} from './sections/VoiceSection';
import {useSettingsViewModel} from './useSettingsViewModel';

export function SettingsScene(): ReactElement {
  const {t} = useTranslation();
  const viewModel = useSettingsViewModel();
  const {settings, changeSettings} = viewModel;

  return (
    <Screen header={<Header title={t('account.settings.title')} />}>
      <AccountSection viewModel={viewModel} />
      <VoiceSection viewModel={viewModel} />
      <ChipGroup
        label={t('account.settings.units')}
        options={[
          {
            value: 'km',
            label: t('account.settings.kilometres'),
            testID: 'units-km',
          },
          {value: 'mi', label: t('account.settings.miles'), testID: 'units-mi'},
        ]}
        value={settings.units}
        onChange={units => changeSettings({units})}
      />
      <ChipGroup
        layout="fit"
        label={t('account.settings.language')}
        options={[
          {
            value: 'system',
            label: t('account.settings.systemLanguage'),
            testID: 'language-system',
          },
          // Each language is named in itself, so that its speakers recognise it.
          {value: 'en', label: 'English', testID: 'language-en'},
          {value: 'de', label: 'Deutsch', testID: 'language-de'},
        ]}
        value={settings.language}
        onChange={language => changeSettings({language})}
      />
      <LinksSection viewModel={viewModel} />
      <SessionSection />
    </Screen>
  );
}
