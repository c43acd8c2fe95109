import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './support/chromium';

export default defineConfig({
  globalSetup: './support/setup.ts',
  outputDir: '../../.cache/playwright',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // Tests wait on conditions. These only end one that is stuck, so they allow for a busy machine.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { launchOptions: chromiumOptions(), screenshot: 'only-on-failure' },
});
