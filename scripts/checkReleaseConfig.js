/** Validates the build configuration. Gradle and Xcode run it before each release build. */
const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

function listErrors(filePath) {
  if (!existsSync(filePath)) {
    return ['The file does not exist.'];
  }
  const {API_URL, SUPPORT_EMAIL, MAPBOX_ACCESS_TOKEN} = parseEnv(
    readFileSync(filePath, 'utf8'),
  );
  const errors = [];
  if (!API_URL?.startsWith('https://')) {
    errors.push('API_URL must use https in a release build.');
  }
  if (!SUPPORT_EMAIL || SUPPORT_EMAIL.endsWith('.example')) {
    errors.push('SUPPORT_EMAIL must be a real address.');
  }
  if (MAPBOX_ACCESS_TOKEN && !MAPBOX_ACCESS_TOKEN.startsWith('pk.')) {
    errors.push('MAPBOX_ACCESS_TOKEN must be a public token ("pk.").');
  }
  return errors;
}

const envFilePath = path.resolve(
  __dirname,
  '..',
  process.env.ENVFILE || '.env',
);
for (const error of listErrors(envFilePath)) {
  // Xcode lists a line with this prefix as a build error.
  console.error(`error: ${envFilePath}: ${error}`);
  process.exitCode = 1;
}
