import {de} from './de';
import {en} from './en';
import {getErrorMessage} from './errors';
import {resolveLanguage} from './language';
import {getTranslator} from './translator';

/** Returns one "path %{name}" entry for each distinct placeholder of each text. */
function listPlaceholders(texts: object | string, path = ''): string[] {
  if (typeof texts === 'string') {
    return [...new Set(texts.match(/%\{\w+\}/g))].map(
      name => `${path} ${name}`,
    );
  }
  return Object.entries(texts).flatMap(([key, value]) =>
    listPlaceholders(value, `${path}.${key}`),
  );
}

test('each German text has the placeholders of its English text', () => {
  expect(listPlaceholders(de).sort()).toEqual(listPlaceholders(en).sort());
});

test.each(["O'Neil", 'Ca$$h $&'])('the name %s is inserted unchanged', name => {
  expect(getTranslator('en')('play.rematchWith', {name})).toBe(
    `Rematch with ${name}`,
  );
});

test.each([
  ['system', ['fr', 'de', 'en'], 'de'],
  ['system', ['fr'], 'en'],
  ['en', ['de'], 'en'],
] as const)(
  'the setting %s on a device with %j resolves to %s',
  (setting, deviceCodes, expected) => {
    expect(resolveLanguage(setting, [...deviceCodes])).toBe(expected);
  },
);

test('an error code from a newer server gets the general message', () => {
  const error = {status: 400, code: 'added_later', message: 'Technical detail'};
  expect(getErrorMessage(error, getTranslator('en'))).toBe(
    "That didn't work. Please try again.",
  );
});
