import {createTextSchema} from 'domain/text';

export const MAX_MESSAGE_LENGTH = 1000;

export const messageBodySchema = createTextSchema({
  minLength: 1,
  maxLength: MAX_MESSAGE_LENGTH,
});
