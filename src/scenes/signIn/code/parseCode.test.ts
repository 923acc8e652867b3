import {parseCode} from './parseCode';

test('a typed digit is appended', () => {
  expect(parseCode('147', '14')).toBe('147');
});

test('Backspace removes the last digit of a complete code', () => {
  expect(parseCode('14715', '147155')).toBe('14715');
});

test('a digit typed after a complete code starts a new one', () => {
  expect(parseCode('1471559', '147155')).toBe('9');
});

test.each(['14', '147155'])('a pasted code replaces "%s"', previousCode => {
  expect(parseCode(`${previousCode}654321`, previousCode)).toBe('654321');
});

test('other numbers in the pasted text are ignored', () => {
  expect(parseCode('19:42 Your code is 654 321, for 10 minutes.', '')).toBe(
    '654321',
  );
});
