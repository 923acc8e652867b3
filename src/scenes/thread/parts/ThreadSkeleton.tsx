import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Skeleton} from 'components/Skeleton';
import {useTranslation} from 'i18n';
import {styles} from '../styles';

export function ThreadSkeleton(): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      testID="skeleton"
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.skeleton}>
      <Skeleton width="55%" height={44} />
      <View style={styles.ownSkeleton}>
        <Skeleton width="70%" height={64} />
      </View>
      <Skeleton width="75%" height={64} />
      <View style={styles.ownSkeleton}>
        <Skeleton width="40%" height={44} />
      </View>
    </View>
  );
}
