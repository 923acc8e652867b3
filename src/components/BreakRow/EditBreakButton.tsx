import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {IconButton} from 'components/IconButton';
import type {Break} from 'domain/record/types';
import {useTranslation} from 'i18n';

export function EditBreakButton({
  savedBreak,
}: {
  savedBreak: Break;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      testID="edit-break"
      icon="pencil-outline"
      color="textSecondary"
      label={t('record.breaks.edit', {points: savedBreak.points})}
      onPress={() => navigation.navigate('BreakForm', {breakId: savedBreak.id})}
    />
  );
}
