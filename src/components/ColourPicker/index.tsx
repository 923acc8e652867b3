import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Ball} from 'components/Ball';
import {Icon} from 'components/Icon';
import {Touchable} from 'components/Touchable';
import type {BallValue} from 'domain/scoring';
import {colors, radii, sizes} from 'theme';

const BALL_SIZE = 36;

interface ColourPickerProps<Value> {
  label: string;
  /** A null option stands for no ball. */
  options: readonly Value[];
  value: Value | undefined;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
  disabled?: boolean;
  /** Each option appends `-` and its value, or `-none`. */
  testID: string;
}

export function ColourPicker<Value extends BallValue | null>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
  disabled,
  testID,
}: ColourPickerProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(option => (
        <Touchable
          key={option ?? 'none'}
          role="radio"
          aria-checked={option === value}
          aria-label={getOptionLabel(option)}
          testID={`${testID}-${option ?? 'none'}`}
          disabled={disabled}
          onPress={() => onChange(option)}
          style={[styles.option, option === value && styles.selected]}>
          {option === null ? (
            <Icon
              name="circle-off-outline"
              size={BALL_SIZE - 4}
              color="textMuted"
            />
          ) : (
            <Ball value={option} size={BALL_SIZE} label={option} />
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'space-around'},
  option: {
    width: sizes.touchTarget + 2,
    height: sizes.touchTarget + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: {borderColor: colors.text},
});
