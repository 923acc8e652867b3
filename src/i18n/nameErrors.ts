import type {FieldError} from 'react-hook-form';
import type {TextErrorCode} from 'domain/text';
import type {Translate} from './translator';

/** Translates an issue that `createNameSchema` reported for a person's name. */
export function getNameErrorMessage(
  error: FieldError | undefined,
  t: Translate,
): string | undefined {
  return error && t(`account.nameErrors.${error.message as TextErrorCode}`);
}
