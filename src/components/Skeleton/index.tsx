import type {ReactElement} from 'react';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import {ListGroup} from 'components/ListGroup';
import {useTranslation} from 'i18n';
import {colors, radii, spacing} from 'theme';

const PULSE: CSSAnimationProperties = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.45}},
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({
  height,
  width = '100%',
  borderRadius = radii.md,
}: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        styles.block,
        {height, width, borderRadius},
        !isMotionReduced && PULSE,
      ]}
    />
  );
}

/** The loading state of a ListGroup. */
export function SkeletonList({
  rowCount = 4,
}: {
  rowCount?: number;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <ListGroup
      accessible
      testID="skeleton"
      role="progressbar"
      aria-label={t('common.loading')}>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={44} borderRadius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width="50%" height={14} />
            <Skeleton width="80%" height={10} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  block: {backgroundColor: colors.skeleton},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  lines: {flex: 1, gap: spacing.sm},
});
