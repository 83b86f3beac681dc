import { defineConfig } from '@playwright/test';

import { baseConfig } from './dev/automation/playwright-base-config';

export default defineConfig({ ...baseConfig, testDir: 'test/browser' });
