import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {SectionLabel} from 'components/SectionLabel';
import {useSession} from 'data/session';
import {useTranslation} from 'i18n';
import {useRecordExport} from 'scenes/record/useRecordExport';
import type {SettingsViewModel} from '../useSettingsViewModel';

export function LinksSection({
  viewModel,
}: {
  viewModel: SettingsViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user} = useSession();
  const {exportRecord, isExporting, canExport} = useRecordExport();

  return (
    <>
      <SectionLabel>{t('account.settings.community')}</SectionLabel>
      <ListGroup>
        {user && (
          <ListRow
            testID="open-blocked-players"
            icon="account-cancel-outline"
            title={t('account.settings.blockedPlayers')}
            onPress={() => navigation.navigate('BlockedPlayers')}
          />
        )}
        <ListRow
          testID="open-community-rules"
          icon="handshake-outline"
          title={t('account.settings.communityRules')}
          onPress={() => navigation.navigate('CommunityRules')}
        />
      </ListGroup>
      <SectionLabel>{t('account.settings.dataAndHelp')}</SectionLabel>
      <ListGroup>
        <ListRow
          testID="export-record"
          icon="tray-arrow-up"
          title={t('account.settings.export')}
          subtitle={t(
            canExport
              ? 'account.settings.exportHint'
              : 'account.settings.exportEmpty',
          )}
          disabled={!canExport || isExporting}
          onPress={exportRecord}
        />
        <ListRow
          testID="contact-support"
          icon="email-outline"
          title={t('account.settings.support')}
          subtitle={viewModel.supportEmail}
          onPress={viewModel.contactSupport}
        />
        <ListRow
          testID="open-about"
          icon="information-outline"
          title={t('account.about.title')}
          subtitle={t('account.settings.aboutHint')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </>
  );
}
