import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner, type BannerProps} from 'components/Banner';
import {radii, shadows, sizes, spacing} from 'theme';

/** A Banner over the top of the window. Without an `action`, touches pass through it. */
export function FloatingBanner(props: BannerProps): ReactElement {
  const top = Math.max(useSafeAreaInsets().top, spacing.md) + spacing.xs;
  return (
    <View style={[styles.overlay, {top}]}>
      <View style={[styles.banner, !props.action && styles.passive]}>
        <Banner {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderRadius: radii.md,
    boxShadow: shadows.floating,
  },
  passive: {pointerEvents: 'none'},
});
