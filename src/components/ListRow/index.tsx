import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {spacing} from 'theme';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress` and no `action`. */
  trailing?: ReactNode;
  /** A control of its own, beside the row's touch target. */
  action?: ReactElement;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  action,
  onPress,
  trailing = onPress && !action && (
    <Icon name="chevron-right" color="textSecondary" />
  ),
  destructive = false,
  disabled,
  ...props
}: ListRowProps): ReactElement {
  const bodyStyle = [styles.body, action && styles.bodyBeforeAction];
  const content = (
    <>
      {icon && (
        <Icon name={icon} color={destructive ? 'alert' : 'textSecondary'} />
      )}
      {leading}
      <View style={styles.texts}>
        <Text
          variant="rowTitle"
          color={destructive ? 'alert' : 'text'}
          numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          disabled={disabled}
          style={bodyStyle}
          {...props}>
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle} {...props}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  bodyBeforeAction: {paddingRight: spacing.sm},
  texts: {flex: 1},
  action: {paddingRight: spacing.lg},
});
