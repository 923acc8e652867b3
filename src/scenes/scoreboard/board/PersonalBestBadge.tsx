import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {useAnnouncement} from 'components/Text/useAnnouncement';
import {useTranslation} from 'i18n';
import {colors, radii, shadows, spacing} from 'theme';

const INITIAL_SCALE = 0.4;
const SPRING = {duration: 450, dampingRatio: 0.45};

/** Springs into the owner's panel, where it covers no control. */
export function PersonalBestBadge({points}: {points: number}): ReactElement {
  const {t} = useTranslation();
  const label = t('scoreboard.panel.personalBest');
  useAnnouncement(`${label} ${points}`);
  const scale = useSharedValue(INITIAL_SCALE);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  // Reanimated skips the spring when the phone asks for reduced motion.
  useEffect(() => scale.set(withSpring(1, SPRING)), [scale]);

  return (
    <Animated.View
      testID="personal-best"
      role="status"
      aria-live="polite"
      style={[styles.badge, animatedStyle]}>
      <Icon name="trophy" size={16} color="textOnLight" />
      <Text
        variant="tag"
        color="textOnLight"
        allowFontScaling={false}
        style={styles.label}>
        {label}
      </Text>
      <Text variant="rowTitle" color="textOnLight" allowFontScaling={false}>
        {points}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '94%',
    height: 28,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.gold,
    boxShadow: shadows.gold,
  },
  label: {flexShrink: 1, lineHeight: 12, letterSpacing: 0},
});
