import {v4 as createUuid} from 'uuid';
import type {StorageService} from './storage';

const INSTALLATION_ID_KEY = 'installationId';

/** Resolves to a random ID that is stable until the app's data is erased. */
export async function getInstallationId(
  storage: StorageService,
): Promise<string> {
  const storedId = await storage.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null) {
    return storedId;
  }
  const installationId = createUuid();
  await storage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}
