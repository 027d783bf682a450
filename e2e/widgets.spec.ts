import type { Page } from '@playwright/test';
import { expect, getBarField, openPreview, PANEL_VIEWPORT, test } from './fixtures';

test.use({ viewport: PANEL_VIEWPORT });

async function closeApp(page: Page) {
  const app = page.getByRole('region', { name: 'iPhone' });
  const widget = page.getByRole('group', { name: 'Medium widget' });
  await openPreview(page, { data: 'sample' });
  await expect(widget.getByRole('checkbox')).toHaveCount(5);
  await page.getByRole('button', { name: 'Close the app' }).click();
  await expect(app).toContainText('Hanjul is closed.');
  return { app, widget };
}

test('a repeating to-do that is checked in the widget on two days is completed when the app opens', async ({
  page,
}) => {
  const { app, widget } = await closeApp(page);
  const standUp = { name: 'Team stand-up' };

  await widget.getByRole('checkbox', standUp).check();
  await page.getByRole('button', { name: '+1 day' }).click();
  await expect(widget.getByRole('checkbox', standUp)).not.toBeChecked();
  await widget.getByRole('checkbox', standUp).check();
  await expect(page.getByText('Pending queue entries: 2')).toBeVisible();
  await page.getByRole('button', { name: 'Open Hanjul', exact: true }).click();

  await expect(app.getByRole('checkbox', standUp)).toBeChecked();
  await expect(page.getByText('Pending queue entries: 0')).toBeVisible();
  await expect(widget.getByRole('checkbox', standUp)).toBeChecked();
});

test('a title opens Detail from a cold start', async ({ page }) => {
  const { app, widget } = await closeApp(page);

  await widget.getByRole('button', { name: 'Call mom' }).click();

  await expect(app.getByRole('textbox', { name: 'Title' })).toHaveValue('Call mom');
});

test('+ opens the focused bar from a cold start', async ({ page }) => {
  const { app, widget } = await closeApp(page);

  await widget.getByRole('button', { name: 'Add a to-do' }).click();

  await expect(getBarField(app)).toBeFocused();
});
