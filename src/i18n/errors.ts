import {toApiError} from 'data/api';
import {errors} from './en/errors';
import type {Translate} from './translator';

function isKnownCode(code: string): code is keyof typeof errors {
  return code in errors;
}

/** Describes a failed request in the user's words. An unknown code gets a general text. */
export function getErrorMessage(error: unknown, t: Translate): string {
  const {code} = toApiError(error);
  return t(`errors.${isKnownCode(code) ? code : 'internal_error'}`);
}
