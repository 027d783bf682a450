import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { openScene, SCENES } from './scenes';

for (const scene of SCENES) {
  test(`${scene.name} has no serious axe finding in light or dark`, async ({ page }) => {
    await openScene(page, scene, 'en');

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expect(page.getByRole('main')).toHaveClass(new RegExp(colorScheme));
      const { violations } = await new AxeBuilder({ page }).analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect(findings).toEqual([]);
    }
  });
}
