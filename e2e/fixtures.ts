import { test as base, expect, type Locator, type Page } from '@playwright/test';

export { expect };

/** Wide enough for the control panel and two devices. */
export const PANEL_VIEWPORT = { width: 1400, height: 920 };

/** Fails a test during which the app logs an error or a warning. */
export const test = base.extend<{ consoleCheck: undefined }>({
  consoleCheck: [
    async ({ page }, use) => {
      const messages: string[] = [];
      page.on('pageerror', (error) => messages.push(error.message));
      page.on('console', (message) => ['error', 'warning'].includes(message.type()) && messages.push(message.text()));
      await use(undefined);
      // Services log the storage failure that a test has switched on.
      expect(messages.filter((message) => !message.includes("The preview's storage mode"))).toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens the preview on Monday 2027-01-11 at 09:41, with the given URL parameters. */
export async function openPreview(page: Page, parameters: Record<string, string> = {}) {
  await page.goto(`/?${new URLSearchParams({ now: '2027-01-11T09:41', ...parameters })}`);
}

export function getBarField(scope: Page | Locator) {
  return scope.getByRole('textbox', { name: /^(Add a to-do|할 일 추가)$/ });
}

export async function submitLine(scope: Page | Locator, text: string) {
  await getBarField(scope).fill(text);
  await getBarField(scope).press('Enter');
}
