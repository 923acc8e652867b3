import type {ReactElement} from 'react';
import {
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {colors, radii, shadows, spacing} from 'theme';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface DialogViewProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

export function DialogView({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  onAnswer,
}: DialogViewProps): ReactElement {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="fade"
      // On iOS, a dialog that rotates also rotates the portrait-only screen below it.
      supportedOrientations={[width > height ? 'landscape' : 'portrait']}
      onRequestClose={() => onAnswer(false)}>
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={styles.centered}
        alwaysBounceVertical={false}>
        <Card testID="dialog" borderRadius={radii.lg} style={styles.dialog}>
          <Text role="heading" variant="headline" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
          <View style={styles.actions}>
            <Button
              testID="dialog-confirm"
              variant={destructive ? 'danger' : 'accent'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
            <Button
              testID="dialog-cancel"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onAnswer(false)}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {backgroundColor: colors.backdrop},
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.sm,
    padding: spacing.xl,
    borderColor: colors.controlBorder,
    boxShadow: shadows.floating,
  },
  actions: {gap: spacing.sm, marginTop: spacing.md},
});
