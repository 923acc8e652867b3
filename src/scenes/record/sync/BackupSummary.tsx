import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from 'components/Banner';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsGuest} from 'data/session';
import {selectPendingCount, selectRefusedRecords} from 'data/sync';
import {useTranslation} from 'i18n';
import {spacing} from 'theme';

/** States below the record whether the server holds all of it. */
export function BackupSummary(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isGuest = useAppSelector(selectIsGuest);
  const pendingCount = useAppSelector(selectPendingCount);
  const hasRefusals = useAppSelector(selectRefusedRecords).length > 0;

  if (isGuest) {
    return (
      <Banner
        icon="cloud-upload-outline"
        message={t('record.sync.guest')}
        action={{
          label: t('common.signIn'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    );
  }
  if (hasRefusals) {
    return null;
  }
  return (
    <View testID="backup-summary" style={styles.row}>
      <Icon
        name={pendingCount > 0 ? 'cloud-upload-outline' : 'cloud-check-outline'}
        size={18}
        color="textSecondary"
      />
      <Text variant="caption" color="textSecondary" style={styles.message}>
        {pendingCount > 0
          ? t('record.sync.pendingCount', {count: pendingCount})
          : t('record.sync.complete')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  message: {flexShrink: 1},
});
