import { expect, openPreview, PANEL_VIEWPORT, test } from './fixtures';

test.use({ viewport: PANEL_VIEWPORT });

test('a to-do is added by voice and completed from its notification while the app is closed', async ({ page }) => {
  const app = page.getByRole('region', { name: 'iPhone' });
  const notifications = page.getByRole('list', { name: 'Delivered notifications' });
  await openPreview(page, { data: 'empty' });
  await expect(app).toContainText('Nothing for today');
  await page.getByRole('button', { name: 'Close the app' }).click();
  await expect(app).toContainText('Hanjul is closed.');

  await page.getByRole('textbox', { name: 'Spoken line' }).fill('tomorrow 3pm #work report');
  await page.getByRole('button', { name: 'Say it' }).click();
  await expect(page.getByText('Added for tomorrow at 3:00 PM.')).toBeVisible();

  await page.getByRole('button', { name: 'Skip to the next one' }).click();
  await expect(notifications).toContainText('Today 3:00 PM');
  await notifications.getByRole('button', { name: 'Complete' }).click();
  await page.getByRole('button', { name: 'Open the app' }).click();

  await expect(app.getByRole('checkbox', { name: 'report' })).toBeChecked();
  await expect(page.getByText('Scheduled reminders: 0')).toBeVisible();
});
