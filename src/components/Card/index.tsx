import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {GradientFill} from 'components/GradientFill';
import {Touchable} from 'components/Touchable';
import {colors, radii, shadows, spacing} from 'theme';

type CardVariant = 'plain' | 'active' | 'gold' | 'cloth';

const BORDER_WIDTH = 1;
const DEFAULT_RADII: Record<CardVariant, number> = {
  plain: radii.md,
  active: radii.lg,
  gold: radii.md,
  cloth: radii.lg,
};

interface CardProps extends ViewProps {
  variant?: CardVariant;
  /** Set the radius here and not in `style`, so that it also clips the gradient. */
  borderRadius?: number;
  onPress?: () => void;
}

export function Card({
  variant = 'plain',
  borderRadius = DEFAULT_RADII[variant],
  onPress,
  style,
  children,
  ...props
}: CardProps): ReactElement {
  const cardStyle = [styles.card, styles[variant], {borderRadius}, style];
  const content = (
    <>
      {variant !== 'plain' && (
        <GradientFill
          name={variant}
          borderRadius={borderRadius - BORDER_WIDTH}
        />
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderWidth: BORDER_WIDTH,
    backgroundColor: colors.card,
  },
  plain: {borderColor: colors.border},
  active: {borderColor: colors.activeBorder, boxShadow: shadows.active},
  gold: {borderColor: colors.goldBorder},
  cloth: {borderColor: colors.clothBorder},
});
