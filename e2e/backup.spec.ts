import { expect, openPreview, submitLine, test } from './fixtures';

test('a downloaded backup replaces later changes, and the safety copy brings them back', async ({ page }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const getTodo = (name: string) => page.getByRole('checkbox', { name });
  async function confirmReplace() {
    await getButton('Replace…').click();
    await getButton('Replace').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await getButton('Back').click();
  }

  await openPreview(page, { data: 'empty' });
  await submitLine(page, '우유 사기');
  await getButton('Settings').click();
  const [download] = await Promise.all([page.waitForEvent('download'), getButton('Export a backup').click()]);
  expect(download.suggestedFilename()).toBe('Hanjul-2027-01-11.json');
  await getButton('Back').click();
  await submitLine(page, 'Added later');

  await getButton('Settings').click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton('Import a backup').click()]);
  await chooser.setFiles(await download.path());
  await confirmReplace();
  await expect(getTodo('우유 사기')).toBeVisible();
  await expect(getTodo('Added later')).toBeHidden();

  await page.reload();
  await getButton('Settings').click();
  await getButton(/^Data before the last replace/).click();
  await confirmReplace();
  await expect(getTodo('Added later')).toBeVisible();
});
