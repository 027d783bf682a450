import { expect, getBarField, openPreview, submitLine, test } from './fixtures';

test('a swiped row is deleted and comes back with Undo', async ({ page }) => {
  await openPreview(page);
  const checkbox = page.getByRole('checkbox', { name: 'Call mom' });
  await page.getByRole('button', { name: /^Call mom/ }).hover();
  const { y } = (await checkbox.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(20, y + 20, { steps: 12 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(checkbox).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(checkbox).toBeInViewport();
});

test('a list of 10,000 to-dos mounts only the rows near the screen', async ({ page }) => {
  await openPreview(page, { data: 'large' });

  await page.getByRole('tab', { name: 'Upcoming' }).click();

  await expect(page.getByRole('heading', { name: /^Tomorrow/ })).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});

test('a long list scrolls to an added to-do', async ({ page }) => {
  await openPreview(page, { data: 'large' });

  await submitLine(page, 'buy stamps');

  await expect(page.getByRole('checkbox', { name: 'buy stamps' })).toBeInViewport();
  await expect(getBarField(page)).toBeFocused();
});
