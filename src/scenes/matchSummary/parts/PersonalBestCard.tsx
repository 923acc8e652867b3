import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {styles} from '../styles';

export function PersonalBestCard({points}: {points: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card accessible variant="gold" style={styles.personalBest}>
      <Icon name="medal" size={28} color="gold" />
      <View style={styles.flexible}>
        <Text variant="rowTitle" color="gold">
          {t('record.summary.personalBest')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('record.summary.personalBestHint')}
        </Text>
      </View>
      <Text
        testID="match-personal-best"
        variant="display"
        color="gold"
        allowFontScaling={false}>
        {points}
      </Text>
    </Card>
  );
}
