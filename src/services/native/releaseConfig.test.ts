import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = require.resolve('../../../scripts/checkReleaseConfig');
const VALID_VALUES = {
  API_URL: 'https://api.example.com',
  SUPPORT_EMAIL: 'help@example.com',
  MAPBOX_ACCESS_TOKEN: '',
};

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'framecall-env-'));
afterAll(() => rmSync(temporaryDirectory, {recursive: true}));

function checkFile(envFilePath: string) {
  return spawnSync(process.execPath, [SCRIPT_PATH], {
    env: {ENVFILE: envFilePath},
    encoding: 'utf8',
  });
}

function checkValues(values: Record<string, string>) {
  const envFilePath = path.join(temporaryDirectory, '.env');
  const lines = Object.entries(values).map(entry => entry.join('='));
  writeFileSync(envFilePath, lines.join('\n'));
  return checkFile(envFilePath);
}

test('a release build accepts a configuration without a Mapbox token', () => {
  expect(checkValues(VALID_VALUES).status).toBe(0);
});

test.each([
  ['API_URL', 'http://localhost:8080'],
  ['SUPPORT_EMAIL', 'support@framecall.example'],
  ['MAPBOX_ACCESS_TOKEN', 'sk.test'],
])('a release build fails for %s=%s', (name, value) => {
  expect(checkValues({...VALID_VALUES, [name]: value})).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(name),
  });
});

test('a release build fails when ENVFILE names a missing file', () => {
  expect(checkFile(path.join(temporaryDirectory, 'missing'))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('does not exist'),
  });
});
