import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Card} from 'components/Card';
import {Header} from 'components/Header';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {AcceptRulesButton} from 'components/RulesSheet/AcceptRulesButton';
import {RuleList} from 'components/RulesSheet/RuleList';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useSession} from 'data/session';
import {useTranslation} from 'i18n';
import {useSettingsViewModel} from 'scenes/settings/useSettingsViewModel';
import {styles} from './styles';

export function CommunityRulesScene(): ReactElement {
  const {t} = useTranslation();
  const {user} = useSession();
  const {supportEmail, contactSupport} = useSettingsViewModel();
  const acceptance = user?.hasAcceptedRules ? (
    <Banner
      testID="rules-accepted"
      tone="success"
      message={t('community.rules.accepted')}
    />
  ) : (
    <AcceptRulesButton />
  );

  return (
    <Screen
      header={<Header title={t('community.rules.title')} />}
      footer={user && acceptance}>
      <Card variant="cloth" style={styles.introduction}>
        <Text role="heading" variant="headline">
          {t('community.rules.heading')}
        </Text>
        <Text color="textOnCloth">{t('community.rules.introduction')}</Text>
      </Card>
      <Card>
        <RuleList />
      </Card>
      <ListGroup>
        <ListRow
          icon="email-outline"
          title={t('account.settings.support')}
          subtitle={supportEmail}
          onPress={contactSupport}
        />
      </ListGroup>
    </Screen>
  );
}
