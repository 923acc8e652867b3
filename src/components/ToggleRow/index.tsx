import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {ListRow, type ListRowProps} from 'components/ListRow';
import {colors, radii} from 'theme';

const THUMB_TRAVEL = 20;
const TRANSITION_MS = 140;

interface ToggleRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'disabled' | 'testID'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A list row that is one switch, so the whole row is the touch target. */
export function ToggleRow({
  value,
  onChange,
  ...rowProps
}: ToggleRowProps): ReactElement {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: TRANSITION_MS,
        }),
      },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  trackOn: {backgroundColor: colors.accent},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
