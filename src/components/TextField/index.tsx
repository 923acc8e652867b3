import {
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {Field} from 'components/Field';
import {Icon, type IconName} from 'components/Icon';
import {InsideSheetContext} from 'components/Sheet/context';
import {Text} from 'components/Text';
import {countCodePoints} from 'domain/text';
import {useServices} from 'services/context';
import {colors, MAX_FONT_SCALE} from 'theme';
import {styles} from './styles';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shows a character counter. Longer text is kept, for validation to refuse. */
  characterLimit?: number;
  icon?: IconName;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

function CharacterCounter({text, limit}: {text: string; limit: number}) {
  const count = countCodePoints(text);
  return (
    <Text
      variant="tag"
      color={
        count > limit ? 'alert' : 'textSecondary'
      }>{`${count}/${limit}`}</Text>
  );
}

export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  characterLimit,
  icon,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {SheetTextInput} = useServices().components;
  const Input = useContext(InsideSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field
      label={hideLabel ? undefined : label}
      labelAccessory={
        characterLimit !== undefined && (
          <CharacterCounter
            text={inputProps.value ?? ''}
            limit={characterLimit}
          />
        )
      }
      hint={hint}
      error={error}
      style={containerStyle}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textSecondary" />
          </View>
        )}
        <Input
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.alert}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
