import {useState, type ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {Field} from 'components/Field';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {styles} from '../styles';
import {CODE_LENGTH} from './parseCode';

interface CodeInputProps {
  code: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** One cell per digit, under a single input that receives typing, paste and autofill. */
export function CodeInput({
  code,
  error,
  onChangeText,
}: CodeInputProps): ReactElement {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const label = t('account.signIn.code');

  return (
    <Field label={label} hint={t('account.signIn.codeLifetime')} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                error !== undefined && styles.invalidCell,
                isFocused && index === code.length && styles.activeCell,
              ]}>
              <Text variant="figure" allowFontScaling={false}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          testID="code"
          aria-label={label}
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          style={[StyleSheet.absoluteFill, styles.codeInput]}
        />
      </View>
    </Field>
  );
}
