import {parseConfig} from './config';

const values = {
  API_URL: 'https://api.example.com/',
  SUPPORT_EMAIL: 'help@example.com',
};
const httpValues = {...values, API_URL: 'http://localhost:8080'};

test('removes the trailing slash of API_URL', () => {
  expect(parseConfig(values, {isRelease: true}).apiUrl).toBe(
    'https://api.example.com',
  );
});

test('a release build refuses an http API_URL', () => {
  expect(() => parseConfig(httpValues, {isRelease: true})).toThrow(
    'must use https',
  );
});

test('a debug build accepts an http API_URL', () => {
  expect(parseConfig(httpValues, {isRelease: false}).apiUrl).toBe(
    'http://localhost:8080',
  );
});

test.each(['API_URL', 'SUPPORT_EMAIL'])('names %s when it is missing', name => {
  expect(() =>
    parseConfig({...values, [name]: ''}, {isRelease: false}),
  ).toThrow(`${name} is not set`);
});
