import { type TurboModule, TurboModuleRegistry } from 'react-native';

import appConfig from '../../../app.json';

const DEVELOPMENT_API_PORT = 8000;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

interface ApiUrlSources {
  configuredUrl: string;
  bundleUrl: string;
  isDebugBuild: boolean;
}

/** A debug build without a configured URL uses the host that serves its bundle. */
export function resolveApiUrl({ configuredUrl, bundleUrl, isDebugBuild }: ApiUrlSources): string {
  const apiUrl = configuredUrl.trim().replace(/\/+$/, '');
  if (isDebugBuild) {
    return apiUrl || `http://${new URL(bundleUrl).hostname}:${DEVELOPMENT_API_PORT}`;
  }
  if (!apiUrl.startsWith('https://')) {
    throw new Error(
      `apiUrl in app.json must start with https:// in a release build, got "${configuredUrl}"`,
    );
  }
  return apiUrl;
}

export function getApiUrl(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  return resolveApiUrl({
    configuredUrl: appConfig.apiUrl,
    bundleUrl: sourceCode.getConstants().scriptURL,
    isDebugBuild: __DEV__,
  });
}
