import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const BASE_URL = 'http://localhost:5173';

function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execSync('command -v chromium || command -v chromium-browser').toString().trim();
}

export default defineConfig({
  outputDir: '../test-results',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  workers: 2,
  fullyParallel: true,
  use: {
    baseURL: BASE_URL,
    viewport: { width: 393, height: 852 },
    timezoneId: 'Asia/Seoul',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: 'npm run dev -- --strictPort', cwd: '..', url: BASE_URL, reuseExistingServer: !process.env.CI },
});
