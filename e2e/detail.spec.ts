import type { Locator, Page } from '@playwright/test';
import { expect, openPreview, submitLine, test } from './fixtures';

async function dragBy(page: Page, target: Locator, offset: { x: number; y: number }) {
  await target.hover();
  const box = (await target.boundingBox())!;
  await page.mouse.down();
  // A press reaches the row only after the press delay.
  await page.waitForTimeout(200);
  await page.mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y, { steps: 15 });
  await page.mouse.up();
}

test('subtasks are added, dragged and deleted, and every edit survives a reload', async ({ page }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  const subtasks = getButton(/^(Collect|Write|Proofread)$/);

  await openPreview(page, { data: 'empty' });
  await submitLine(page, 'Report');
  await getButton('Report').click();

  await getField('Add a subtask').click();
  for (const title of ['Collect', 'Write', 'Proofread']) {
    await page.keyboard.type(title);
    await page.keyboard.press('Enter');
  }
  await getButton('Done').click();
  await expect(subtasks).toHaveText(['Collect', 'Write', 'Proofread']);

  await dragBy(page, page.getByTestId('drag-handle').first(), { x: 0, y: 100 });
  await expect(subtasks).toHaveText(['Write', 'Proofread', 'Collect']);

  await dragBy(page, getButton('Proofread'), { x: -120, y: 0 });
  await getButton('Delete').click();
  await expect(subtasks).toHaveText(['Write', 'Collect']);

  await getField('Notes').fill('As a PDF');
  await getField('Title').fill('Annual report 4pm #work');
  await getButton('Back').click();
  await page.reload();

  await getButton(/^Annual report/).click();
  await expect(getButton('When, Today, 4:00 PM')).toBeVisible();
  await expect(getButton('Tags, #work')).toBeVisible();
  await expect(getField('Notes')).toHaveValue('As a PDF');
  await expect(subtasks).toHaveText(['Write', 'Collect']);
});
