// `npm run screenshots` writes every scene to build/screenshots. `-- --grep detail` selects scenes by name.
import type { Page } from '@playwright/test';
import { test } from './fixtures';
import { openScene, SCENES } from './scenes';

const VIEWPORTS = {
  iphone: { width: 393, height: 852 },
  small: { width: 375, height: 667 },
  ipad: { width: 1180, height: 820 },
};
const LAYOUT_TIMEOUT_MS = 350;

/** Imitates 200% Dynamic Type. Unlike the phone, it also doubles the bars and large titles, which stop at 130%. */
async function doubleTextSize(page: Page) {
  await page.locator('.device :is([dir], [dir] > span, input, textarea)').evaluateAll((elements) => {
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize: `calc(2 * ${fontSize})`, lineHeight: `calc(2 * ${lineHeight})` };
    });
    elements.forEach((element, index) => Object.assign(element.style, sizes[index]));
  });
}

for (const scene of SCENES) {
  for (const language of ['en', 'ko'] as const) {
    test(`${scene.name} ${language}`, async ({ page }) => {
      async function saveScreenshot(variant: string) {
        await page.waitForTimeout(LAYOUT_TIMEOUT_MS);
        await page.screenshot({ path: `build/screenshots/${variant}-${language}/${scene.name}.png` });
      }

      await openScene(page, scene, language);
      for (const [size, viewport] of Object.entries(VIEWPORTS)) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await saveScreenshot(`${size}-${colorScheme}`);
        }
      }
      await page.setViewportSize(VIEWPORTS.iphone);
      await doubleTextSize(page);
      await saveScreenshot('large-text');
    });
  }
}
