import type {NativeConfig} from 'react-native-config';
import type {AppConfig} from 'services/config';
import {version} from '../../../package.json';

function getRequiredValue(values: NativeConfig, name: string): string {
  const value = values[name];
  if (!value) {
    throw new Error(
      `${name} is not set. Copy .env.example to .env and rebuild the app.`,
    );
  }
  return value;
}

/** Validates the `values` that the native build read from the .env file. */
export function parseConfig(
  values: NativeConfig,
  {isRelease}: {isRelease: boolean},
): AppConfig {
  const apiUrl = getRequiredValue(values, 'API_URL').replace(/\/+$/, '');
  if (isRelease && !apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL must use https in a release build, but is "${apiUrl}".`,
    );
  }
  return {
    apiUrl,
    supportEmail: getRequiredValue(values, 'SUPPORT_EMAIL'),
    appVersion: version,
  };
}
