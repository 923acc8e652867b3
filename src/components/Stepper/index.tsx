import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {spacing} from 'theme';

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  /** Identifies the value. The buttons append `-decrease` and `-increase`. */
  testID: string;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  testID,
}: StepperProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="raised"
        icon="minus"
        label={t('common.decrease', {label})}
        testID={`${testID}-decrease`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text
        testID={testID}
        aria-live="polite"
        variant="figure"
        align="center"
        style={styles.value}>
        {value}
      </Text>
      <IconButton
        variant="raised"
        icon="plus"
        label={t('common.increase', {label})}
        testID={`${testID}-increase`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  value: {flexGrow: 1, minWidth: 56},
});
