import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {GradientFill} from 'components/GradientFill';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {
  colors,
  MAX_FONT_SCALE,
  radii,
  type ColorName,
  type TextVariant,
} from 'theme';
import {styles} from './styles';

type ButtonVariant = 'primary' | 'accent' | 'secondary' | 'danger' | 'text';
type ButtonSize = 'large' | 'regular' | 'medium' | 'small';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'textOnPrimary',
  accent: 'text',
  secondary: 'text',
  danger: 'alert',
  text: 'textMuted',
};

const LABEL_VARIANTS: Record<ButtonSize, TextVariant> = {
  large: 'headline',
  regular: 'rowTitle',
  medium: 'bodyStrong',
  small: 'captionStrong',
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  /** Defaults to `large` for the primary variant, and `regular` otherwise. */
  size?: ButtonSize;
  icon?: IconName;
  color?: ColorName;
  /** With 1, the default of the large size, the label shrinks to fit. */
  numberOfLines?: number;
  maxFontSizeMultiplier?: number;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  variant = 'secondary',
  size = variant === 'primary' ? 'large' : 'regular',
  icon,
  color = LABEL_COLORS[variant],
  numberOfLines = size === 'large' ? 1 : 2,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  loading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      disabledStyle={loading ? styles.loading : undefined}
      style={[styles.button, styles[size], styles[variant], style]}
      {...props}>
      {variant === 'primary' && (
        <GradientFill name="primary" borderRadius={radii.lg - 1} />
      )}
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!loading && icon && (
        <Icon name={icon} color={color} size={size === 'large' ? 26 : 20} />
      )}
      <Text
        variant={LABEL_VARIANTS[size]}
        color={color}
        align="center"
        numberOfLines={numberOfLines}
        adjustsFontSizeToFit={numberOfLines === 1}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
