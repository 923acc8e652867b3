import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {spacing, type ColorName} from 'theme';
import {FittedText} from './FittedText';

interface FigureProps {
  label: string;
  labelIcon?: IconName;
  value: number;
  color?: ColorName;
  /** Identifies the element that holds `value`. */
  testID: string;
  /** Shown beside `value`. */
  children?: ReactNode;
}

export function Figure({
  label,
  labelIcon,
  value,
  color,
  testID,
  children,
}: FigureProps): ReactElement {
  return (
    <>
      <View style={styles.line}>
        <FittedText variant="label" color="textSecondary" style={styles.label}>
          {label}
        </FittedText>
        {labelIcon && <Icon name={labelIcon} size={13} color="textSecondary" />}
      </View>
      <View style={styles.line}>
        <Text
          testID={testID}
          variant="figure"
          color={color}
          allowFontScaling={false}>
          {value}
        </Text>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: {flexShrink: 1},
});
