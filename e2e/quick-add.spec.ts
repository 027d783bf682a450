import { expect, getBarField, openPreview, submitLine, test } from './fixtures';

for (const { line, title, tag } of [
  { line: 'tomorrow 3pm #work report', title: 'report', tag: 'work' },
  { line: '내일 오후 3시 #장보기 우유', title: '우유', tag: '장보기' },
]) {
  test(`"${line}" is typed, checked off and still there after a reload`, async ({ page }) => {
    await openPreview(page, { data: 'empty' });
    await getBarField(page).pressSequentially(line);
    await expect(page.getByRole('button', { name: /^Remove/ })).toHaveText(['Tomorrow', '3:00 PM', tag]);

    await page.keyboard.press('Enter');
    await page.getByRole('tab', { name: 'Upcoming' }).click();
    await page.getByRole('checkbox', { name: title }).click();
    await expect(page.getByText(title, { exact: true }).first()).toHaveCSS('text-decoration-line', 'line-through');
    await page.reload();

    await page.getByRole('tab', { name: 'Upcoming' }).click();
    await expect(page.getByRole('checkbox', { name: title })).toBeChecked();
  });
}

test('the field stays focused and empty for the next line', async ({ page }) => {
  await openPreview(page, { data: 'empty' });

  for (const line of ['first', '둘째', 'third']) {
    await submitLine(page, line);
    await expect(page.getByRole('checkbox', { name: line })).toBeVisible();
    await expect(getBarField(page)).toBeFocused();
    await expect(getBarField(page)).toHaveValue('');
  }
});

test('chips follow Korean composition without interrupting it', async ({ page, context }) => {
  await openPreview(page, { data: 'empty' });
  await getBarField(page).focus();
  const session = await context.newCDPSession(page);

  for (const forms of [['ㄴ', '내'], ['ㅇ', '이', '일'], [' '], ['ㅇ', '우'], ['ㅇ', '유']]) {
    for (const text of forms)
      await session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
    await session.send('Input.insertText', { text: forms.at(-1)! });
  }

  await expect(getBarField(page)).toHaveValue('내일 우유');
  await expect(page.getByRole('button', { name: 'Remove Tomorrow' })).toBeVisible();
});
