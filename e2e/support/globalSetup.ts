import {importSampleVenues} from '../../dev/sampleData/venues';
import {createLocalClient} from '../../dev/stack/apiClient';
import {e2eConfig} from './config';
import {expect} from './fixtures';

const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true';

/** Builds the bundle once, so that no test's timeout includes the build. */
async function buildPreviewBundle() {
  const preview = createLocalClient(e2eConfig.previewPort);
  await expect(() => preview.get('/')).toPass({timeout: 120_000});
  const response = await preview.get(BUNDLE_PATH, {validateStatus: null});
  expect(response.status, response.data.message).toBe(200);
}

export default async function prepareStack() {
  importSampleVenues(e2eConfig);
  await buildPreviewBundle();
}
