import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import type {RedsStart} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {styles} from '../styles';

function PlayMatchButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      testID="play-match"
      variant="accent"
      label={t('record.playMatch')}
      onPress={() => navigation.navigate('NewMatch')}
    />
  );
}

export function NoBreaksState(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t('record.empty.title')}
      message={t('record.empty.message')}>
      <View style={styles.emptyActions}>
        <Button
          testID="add-first-break"
          label={t('record.addBreak')}
          onPress={() => navigation.navigate('BreakForm')}
        />
        <PlayMatchButton />
      </View>
    </EmptyState>
  );
}

export function NoMatchesState(): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      title={t('record.empty.matchesTitle')}
      message={t('record.empty.matchesMessage')}>
      <PlayMatchButton />
    </EmptyState>
  );
}

interface NoFilterResultsStateProps {
  redsStart: RedsStart;
  onClear: () => void;
}

export function NoFilterResultsState({
  redsStart,
  onClear,
}: NoFilterResultsStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      title={t('record.filter.emptyTitle', {count: redsStart})}
      message={t('record.filter.emptyMessage', {count: redsStart})}>
      <Button
        testID="clear-filter"
        label={t('record.filter.clear')}
        onPress={onClear}
      />
    </EmptyState>
  );
}
