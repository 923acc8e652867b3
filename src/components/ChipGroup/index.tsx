import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Field} from 'components/Field';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors, radii, sizes, spacing} from 'theme';

/** `adjustsFontSizeToFit` has no usable minimum, so a longer label is truncated instead. */
const MAX_FITTED_LABEL_LENGTH = 16;

interface ChipOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  disabled?: boolean;
  testID?: string;
}

interface ChipGroupProps<Value> {
  label: string;
  /** Leaves `label` to screen readers only. */
  hideLabel?: boolean;
  options: ReadonlyArray<ChipOption<Value>>;
  value: Value | null;
  onChange: (value: Value) => void;
  /** `equal` and `fit` (widths follow the labels) fill one row; `grid` has two columns. */
  layout?: 'equal' | 'fit' | 'grid';
  hint?: string;
  error?: string;
}

/** A single choice among a few options. */
export function ChipGroup<const Value>({
  label,
  hideLabel = false,
  options,
  value,
  onChange,
  layout = 'equal',
  hint,
  error,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.group, layout === 'grid' && styles.wrapping]}>
        {options.map(option => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            aria-label={option.accessibilityLabel ?? option.label}
            testID={option.testID}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              styles[layout],
              option.value === value && styles.selected,
            ]}>
            <Text
              variant="bodyStrong"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit={
                option.label.length <= MAX_FITTED_LABEL_LENGTH
              }>
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', gap: spacing.sm},
  wrapping: {flexWrap: 'wrap'},
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
  equal: {flexBasis: 0},
  fit: {flexBasis: 'auto'},
  grid: {flexBasis: '40%'},
  selected: {borderColor: colors.activeBorder, backgroundColor: colors.accent},
});
