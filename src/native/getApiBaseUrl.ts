import { NativeModules } from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

/**
 * Returns the build's API_BASE_URL, which a release always has. A development build without it uses
 * the computer that serves the bundle, under the host name by which this device reaches Metro.
 */
export function getApiBaseUrl(): string {
  const configuredUrl = process.env.API_BASE_URL;
  if (configuredUrl) {
    return configuredUrl;
  }
  const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  return `http://${new URL(bundleUrl).hostname}:${DEVELOPMENT_API_PORT}`;
}
