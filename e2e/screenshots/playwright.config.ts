import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: 'capture.ts',
  globalSetup: '../support/globalSetup.ts',
  use: { locale: 'en-CA', timezoneId: 'America/Toronto', deviceScaleFactor: 1.5 },
});
