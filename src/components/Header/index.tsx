import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {colors, radii, shadows, sizes, spacing} from 'theme';

interface HeaderProps {
  title?: string;
  /** Replaces the title. */
  children?: ReactNode;
  actions?: ReactNode;
  showBack?: boolean;
  /** Defaults to going back one screen. */
  onBack?: () => void;
}

export function Header({
  title,
  children,
  actions,
  showBack = true,
  onBack,
}: HeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.capsule}>
      <View style={styles.side}>
        {showBack && (
          <IconButton
            testID="back"
            icon="chevron-left"
            label={t('common.back')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
      </View>
      <View style={styles.center}>
        {children ?? (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.side}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.headerBorder,
    backgroundColor: colors.bar,
    boxShadow: shadows.header,
  },
  side: {flexDirection: 'row', minWidth: sizes.touchTarget},
  center: {flex: 1, justifyContent: 'center'},
});
