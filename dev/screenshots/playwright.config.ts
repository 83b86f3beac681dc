import { defineConfig } from '@playwright/test';

import { baseConfig } from '../automation/playwright-base-config';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.states.ts',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
});
