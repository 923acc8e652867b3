import {
  cleanName,
  cleanText,
  countCodePoints,
  createNameSchema,
  createTextSchema,
} from '.';

describe('countCodePoints', () => {
  it('counts an emoji as one character', () => {
    expect(countCodePoints('a🎱')).toBe(2);
  });
});

describe('cleanName', () => {
  it.each(["O'Neil", 'Jürgen', 'McManus', '丁俊晖'])(
    'keeps %s unchanged',
    name => {
      expect(cleanName(name)).toBe(name);
    },
  );

  it('trims and collapses whitespace', () => {
    expect(cleanName('  Sam \n\t R ')).toBe('Sam R');
  });
});

describe('cleanText', () => {
  it('keeps line breaks', () => {
    expect(cleanText('Long red\nthen blacks')).toBe('Long red\nthen blacks');
  });

  it('removes NUL', () => {
    expect(cleanText('Long\u0000 red')).toBe('Long red');
  });
});

describe('createNameSchema', () => {
  const schema = createNameSchema({minLength: 2, maxLength: 4});

  it('checks the length after cleaning', () => {
    expect(schema.parse('  Al   B ')).toBe('Al B');
  });

  it.each([
    ['   ', 'required'],
    ['A', 'tooShort'],
    ['Alexa', 'tooLong'],
  ])('rejects "%s" as %s', (name, expectedCode) => {
    const issues = schema.safeParse(name).error?.issues;

    expect(issues?.map(issue => issue.message)).toEqual([expectedCode]);
  });
});

describe('createTextSchema', () => {
  const schema = createTextSchema({maxLength: 2});

  it('accepts empty text without a minimum length', () => {
    expect(schema.parse('')).toBe('');
  });

  it('measures the length in code points', () => {
    expect(schema.parse('🎱🎱')).toBe('🎱🎱');
  });
});
