import type {ReactElement} from 'react';
import {Icon, type IconName} from 'components/Icon';
import {Touchable, type TouchableProps} from 'components/Touchable';
import type {ColorName} from 'theme';
import {styles} from './styles';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  variant?: 'plain' | 'raised';
}

export function IconButton({
  icon,
  label,
  color,
  variant = 'plain',
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[styles.target, variant === 'raised' && styles.raised, style]}
      {...props}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}
