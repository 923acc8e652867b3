import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {useTranslation} from 'i18n';
import {styles} from '../styles';

interface SaveActionsProps {
  onSave: () => void;
  onDiscard: () => void;
}

export function SaveActions({
  onSave,
  onDiscard,
}: SaveActionsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.actions}>
      <Button
        testID="discard-match"
        label={t('common.discard')}
        onPress={onDiscard}
        style={styles.discard}
      />
      <Button
        testID="save-match"
        variant="primary"
        label={t('record.summary.save')}
        onPress={onSave}
        style={styles.flexible}
      />
    </View>
  );
}
