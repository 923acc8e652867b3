import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Icon} from 'components/Icon';
import {SectionLabel} from 'components/SectionLabel';
import {Text} from 'components/Text';
import {useAnnouncement} from 'components/Text/useAnnouncement';
import {spacing} from 'theme';

interface FieldProps {
  label?: string;
  labelAccessory?: ReactNode;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label above a form control, and the hint or error below it. */
export function Field({
  label,
  labelAccessory,
  hint,
  error,
  style,
  children,
}: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <SectionLabel action={labelAccessory}>{label}</SectionLabel>
      ) : null}
      {children}
      {error ? (
        <View style={styles.error}>
          <Icon name="alert-circle-outline" size={18} color="alert" />
          <Text
            role="alert"
            aria-live="polite"
            variant="caption"
            color="alert"
            style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  error: {flexDirection: 'row', gap: spacing.xs},
  errorText: {flex: 1},
});
