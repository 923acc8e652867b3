import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {REDS_START_VALUES, type RedsStart} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {colors, sizes} from 'theme';

const OPTIONS = [null, ...REDS_START_VALUES];

interface RedsFilterProps {
  /** Null selects every number of reds. */
  value: RedsStart | null;
  onChange: (value: RedsStart | null) => void;
}

export function RedsFilter({value, onChange}: RedsFilterProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('record.filter.label')}
      style={styles.row}>
      {OPTIONS.map(option => (
        <Touchable
          key={option ?? 'all'}
          testID={`filter-reds-${option ?? 'all'}`}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.option, option === value && styles.selected]}>
          <Text
            variant="captionStrong"
            color={option === value ? 'text' : 'textSecondary'}>
            {option === null
              ? t('record.filter.all')
              : t('record.redCount', {count: option})}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderBottomWidth: 2,
    borderColor: colors.border,
  },
  selected: {borderColor: colors.activeBorder},
});
