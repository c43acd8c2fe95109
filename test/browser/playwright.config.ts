import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './support/chromium';

const previewServer = {
  command: 'node --import tsx dev/main.ts --bundled --port 0',
  cwd: '../..',
  // Playwright exports the named group to the tests as PREVIEW_URL.
  wait: { stdout: /is at (?<preview_url>\S+)/ },
  timeout: 300_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 60_000 },
} as const;

export default defineConfig({
  webServer: process.env.PREVIEW_URL ? undefined : previewServer,
  outputDir: '../../.cache/playwright',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // Tests wait on conditions. These only end one that is stuck, so they allow for a busy machine.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { launchOptions: chromiumOptions(), screenshot: 'only-on-failure' },
});
