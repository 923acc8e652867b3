import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner, type BannerProps} from 'components/Banner';
import {shadows, sizes, spacing} from 'theme';

/** A Banner that floats below the header, whose buttons stay visible. Touches pass through it. */
export function ToastView(props: BannerProps): ReactElement {
  const headerTop = Math.max(useSafeAreaInsets().top, spacing.md);
  const top = headerTop + sizes.control + spacing.sm;
  return (
    <View style={[styles.overlay, {top}]}>
      <Banner testID="toast" style={styles.toast} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.control,
    boxShadow: shadows.floating,
  },
});
