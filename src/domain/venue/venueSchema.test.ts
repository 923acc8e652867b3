import {venueSchema} from './venueSchema';

const values = {
  name: 'The Cue Room',
  address: '',
  country: 'UK',
  position: {lat: 53.4, lng: -1.5},
  tables: '',
  phone: '',
};

test('empty optional details become undefined', () => {
  expect(venueSchema.parse(values)).toMatchObject({
    tables: undefined,
    phone: undefined,
  });
});

test('a table count is read despite surrounding spaces', () => {
  expect(venueSchema.parse({...values, tables: ' 14 '}).tables).toBe(14);
});

test.each([
  '+44 (0)114 496 0147',
  '030/23125-123',
  '416.555.0147',
  '(+49) 30 23125123',
])('accepts the phone number "%s"', phone => {
  expect(venueSchema.parse({...values, phone}).phone).toBe(phone);
});

test('a pasted phone number loses its direction marks and typographic dashes', () => {
  const phone = '\u202d(416)\u00a0555\u20110147\u202c';

  expect(venueSchema.parse({...values, phone}).phone).toBe('(416) 555-0147');
});

test.each([
  ['name', '   '],
  ['name', 'x'.repeat(101)],
  ['address', 'x'.repeat(201)],
  ['position', null],
  ['tables', '0'],
  ['tables', '201'],
  ['tables', '2.5'],
  ['phone', 'ask at the bar'],
  ['phone', '(-)'],
])('refuses the %s %j', (field, value) => {
  const {error} = venueSchema.safeParse({...values, [field]: value});

  expect(error?.issues.map(issue => issue.path)).toEqual([[field]]);
});
