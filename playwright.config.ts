import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './e2e/support/chromium';
import type { SceneOptions } from './e2e/support/scene';

export default defineConfig<SceneOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: getChromiumLaunchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'flows', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'accessibility',
      testDir: 'e2e/scenes',
      testMatch: '*.ts',
      use: { sceneMode: 'accessibility' },
      timeout: 300_000,
    },
    {
      name: 'screenshots',
      testDir: 'e2e/scenes',
      testMatch: '*.ts',
      use: { sceneMode: 'screenshots' },
      timeout: 900_000,
    },
  ],
});
