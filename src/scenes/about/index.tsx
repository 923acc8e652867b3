import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Ball} from 'components/Ball';
import {Header} from 'components/Header';
import {Icon} from 'components/Icon';
import {useLinkFailureToast} from 'components/LinkFailureToast';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {SectionLabel} from 'components/SectionLabel';
import {Text} from 'components/Text';
import {Wordmark} from 'components/Wordmark';
import {BALLS} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {useServices} from 'services/context';
import {CREDITS} from './credits';
import {styles} from './styles';

const PRIVACY_TOPICS = [
  {topic: 'record', icon: 'trophy-outline'},
  {topic: 'email', icon: 'email-outline'},
  {topic: 'location', icon: 'map-marker-outline'},
  {topic: 'control', icon: 'shield-check-outline'},
] as const;

export function AboutScene(): ReactElement {
  const {t} = useTranslation();
  const showLinkFailure = useLinkFailureToast();
  const {config, links} = useServices();

  return (
    <Screen header={<Header title={t('account.about.title')} />}>
      <View style={styles.brand}>
        <View style={styles.balls}>
          {BALLS.map(value => (
            <Ball key={value} value={value} size={22} />
          ))}
        </View>
        <Wordmark variant="display" />
        <Text variant="caption" color="textSecondary">
          {t('account.about.version', {version: config.appVersion})}
        </Text>
      </View>
      <SectionLabel>{t('account.about.privacy')}</SectionLabel>
      <ListGroup>
        {PRIVACY_TOPICS.map(({topic, icon}) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`account.about.${topic}.title`)}
            subtitle={t(`account.about.${topic}.text`)}
          />
        ))}
      </ListGroup>
      <SectionLabel>{t('account.about.credits')}</SectionLabel>
      <ListGroup>
        {CREDITS.map(({source, notice, url}) => (
          <ListRow
            key={source}
            testID={`credit-${source}`}
            role="link"
            title={t(`account.about.sources.${source}`)}
            subtitle={notice}
            trailing={
              <Icon name="open-in-new" size={18} color="textSecondary" />
            }
            onPress={() => links.openUrl(url).catch(showLinkFailure)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
