import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from 'components/Icon';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {useTranslation, type Translate} from 'i18n';
import {sizes, type ColorName} from 'theme';
import type {MarkableBreak} from './useMarkableBreak';

export function formatNotableLabel(
  {playerName, points, isNotable}: MarkableBreak,
  t: Translate,
): string {
  return t(
    isNotable ? 'scoreboard.notable.marked' : 'scoreboard.notable.mark',
    {name: playerName, points},
  );
}

interface NotableStarProps {
  isNotable: boolean;
  size?: number;
  color?: ColorName;
}

export function NotableStar({
  isNotable,
  size,
  color = isNotable ? 'gold' : 'textSecondary',
}: NotableStarProps): ReactElement {
  return (
    <Icon
      name={isNotable ? 'star' : 'star-outline'}
      size={size}
      color={color}
    />
  );
}

type NotableToggleProps = MarkableBreak &
  Pick<TouchableProps, 'testID' | 'style' | 'children'>;

/** Shows a star unless `children` replace it. */
export function NotableToggle({
  testID,
  style,
  children,
  ...markableBreak
}: NotableToggleProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Touchable
      testID={testID}
      role="checkbox"
      aria-checked={markableBreak.isNotable}
      aria-label={formatNotableLabel(markableBreak, t)}
      onPress={markableBreak.onToggle}
      style={[styles.target, style]}>
      {children ?? <NotableStar isNotable={markableBreak.isNotable} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
