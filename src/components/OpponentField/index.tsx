import type {ReactElement} from 'react';
import {TextField, type TextFieldProps} from 'components/TextField';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsSignedIn} from 'data/session';
import {useTranslation} from 'i18n';
import {ContactPicker} from './ContactPicker';

interface Opponent {
  name: string;
  /** Null for a typed name. */
  userId: string | null;
}

interface OpponentFieldProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'error' | 'testID' | 'ref'
> {
  name: string;
  /** When set, the field says that this contact will get the match's result. */
  userId?: string | null;
  onChange: (opponent: Opponent) => void;
}

/** Takes a typed name, or one of a signed-in user's contacts. */
export function OpponentField({
  name,
  userId = null,
  onChange,
  ...fieldProps
}: OpponentFieldProps): ReactElement {
  const {t} = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return (
    <TextField
      value={name}
      onChangeText={typedName => onChange({name: typedName, userId: null})}
      placeholder={t('community.contacts.placeholder')}
      hint={userId ? t('community.contacts.resultHint') : undefined}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        isSignedIn && (
          <ContactPicker
            selectedId={userId}
            onSelect={({id, displayName}) =>
              onChange({name: displayName, userId: id})
            }
          />
        )
      }
      {...fieldProps}
    />
  );
}
