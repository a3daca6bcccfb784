import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig(testConfig, {
  testDir: '.',
  testMatch: '*.screenshots.ts',
  globalSetup: '../support/global-setup.ts',
  timeout: 240_000,
  use: { deviceScaleFactor: 2 },
  projects: VIEWPORTS.map((viewport) => ({
    name: `${viewport.width}x${viewport.height}`,
    use: { viewport },
  })),
});
