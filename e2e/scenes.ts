// Every screen and state, for the screenshots and the accessibility check.
import type { Page } from '@playwright/test';
import { createI18n } from '@/shared/i18n/i18n';
import { expect, getBarField, openPreview, submitLine } from './fixtures';

export type Language = 'en' | 'ko';

type User = ReturnType<typeof createUser>;
type Step = (user: User) => Promise<unknown>;

export interface Scene {
  name: string;
  parameters?: Record<string, string>;
  steps?: Step[];
}

function createUser(page: Page, language: Language) {
  const translate = createI18n(language).t as (key: string) => string;
  return { page, translate, choose: (en: string, ko: string) => (language === 'ko' ? ko : en) };
}

/** Presses the last control whose name contains the text of `key` up to its first placeholder. */
const press =
  (key: string, role: 'button' | 'tab' | 'radio' = 'button'): Step =>
  ({ page, translate }) =>
    page
      .getByRole(role, { name: new RegExp(`^${translate(key).split('{{')[0]}`) })
      .last()
      .click();
const pressRow =
  (en: string, ko: string, options?: { delay: number }): Step =>
  ({ page, choose }) =>
    page.getByRole('button', { name: new RegExp(`^${choose(en, ko)}`) }).click(options);
const typeLine =
  (en: string, ko: string): Step =>
  ({ page, choose }) =>
    getBarField(page).fill(choose(en, ko));
const addLine =
  (en: string, ko: string): Step =>
  ({ page, choose }) =>
    submitLine(page, choose(en, ko));
const fillField =
  (key: string, en: string, ko: string): Step =>
  ({ page, translate, choose }) =>
    page.getByRole('textbox', { name: translate(key), exact: true }).fill(choose(en, ko));
const importFile =
  (text: string): Step =>
  async (user) => {
    const [chooser] = await Promise.all([user.page.waitForEvent('filechooser'), press('backup:import')(user)]);
    await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  };

const checkAll: Step = async ({ page }) => {
  const openCheckboxes = page.getByRole('checkbox', { checked: false });
  await expect(openCheckboxes.first()).toBeVisible();
  while ((await openCheckboxes.count()) > 0) await openCheckboxes.first().click();
};
const swipeRow: Step = async ({ page }) => {
  const { y } = (await page.getByRole('checkbox').nth(2).boundingBox())!;
  await page.mouse.move(320, y + 20);
  await page.mouse.down();
  await page.mouse.move(100, y + 20, { steps: 10 });
  await page.mouse.up();
};
const scrollToVersion: Step = ({ page, translate }) =>
  page.getByText(translate('settings:version')).scrollIntoViewIfNeeded();

const openUpcoming = press('screen.upcoming', 'tab');
const openTags = press('screen.tags', 'tab');
const openSettings = press('screen.settings');
const openDetail = pressRow('Send the quarterly', '분기 보고서');
const openPaywall = addLine('gym every Mon/Wed/Fri', '매주 월수금 헬스');
const holdTag = pressRow('groceries', '장보기', { delay: 700 });
const EMPTY = { data: 'empty' };
const BACKUP = JSON.stringify({
  version: 1,
  exportedAt: '2027-01-04T09:30:00Z',
  todos: [],
  subtasks: [],
  tags: [],
  repeatRules: [],
  settings: {},
});

export const SCENES: Scene[] = [
  { name: 'today' },
  { name: 'today-empty', parameters: EMPTY },
  { name: 'today-all-done', steps: [checkAll] },
  { name: 'today-long-text', parameters: { data: 'long' } },
  { name: 'today-swipe', steps: [swipeRow] },
  { name: 'bar-chips', steps: [typeLine('movie night fri at 6 #friends', '금요일 6시 영화 #친구')] },
  { name: 'bar-tag-suggestions', steps: [typeLine('vitamins every day #h', '매일 비타민 #ㅈ')] },
  { name: 'bar-empty-title', steps: [addLine('tomorrow 3pm', '내일 3시')] },
  { name: 'write-failure', parameters: { storage: 'failsWrites' }, steps: [addLine('buy stamps', '우표 사기')] },
  { name: 'read-failure', parameters: { storage: 'failsReads' } },
  { name: 'upcoming', steps: [openUpcoming, addLine('Friday 9pm movie', '금요일 밤 9시 영화')] },
  { name: 'upcoming-empty', parameters: EMPTY, steps: [openUpcoming] },
  { name: 'tags', steps: [openTags] },
  { name: 'tags-empty', parameters: EMPTY, steps: [openTags] },
  { name: 'tag-editor', steps: [openTags, holdTag] },
  { name: 'tag-merge', steps: [openTags, holdTag, fillField('tags:name', 'home', '집')] },
  {
    name: 'tag-list',
    steps: [openTags, pressRow('health', '건강'), typeLine('gym every Mon/Wed/Fri', '매주 월수금 헬스')],
  },
  { name: 'detail', steps: [openDetail] },
  { name: 'detail-denied', parameters: { permission: 'denied' }, steps: [openDetail] },
  { name: 'detail-long-text', parameters: { data: 'long' }, steps: [pressRow('Ask the building', '관리사무소')] },
  {
    name: 'detail-title-chips',
    steps: [openDetail, fillField('detail:title', 'Send the report fri at 4', '금요일 4시 보고서 보내기')],
  },
  { name: 'detail-when', steps: [openDetail, press('detail:when.title')] },
  { name: 'detail-repeat', steps: [openDetail, press('detail:repeat.title')] },
  {
    name: 'detail-weekdays',
    parameters: { pro: 'on' },
    steps: [openDetail, press('detail:repeat.title'), press('detail:repeat.chosenDays', 'radio')],
  },
  {
    name: 'detail-interval',
    parameters: { pro: 'on' },
    steps: [openDetail, press('detail:repeat.title'), press('detail:repeat.everyFewDays', 'radio')],
  },
  { name: 'detail-tags', steps: [openDetail, press('detail:tags.title')] },
  { name: 'detail-reminder', steps: [openDetail, press('detail:reminder.title')] },
  { name: 'settings', steps: [openSettings] },
  { name: 'settings-offline', parameters: { icloud: 'offline', pro: 'on' }, steps: [openSettings, scrollToVersion] },
  { name: 'settings-signed-out', parameters: { icloud: 'signedOut' }, steps: [openSettings, scrollToVersion] },
  { name: 'settings-language', steps: [openSettings, press('settings:language.title')] },
  { name: 'settings-time', steps: [openSettings, press('settings:morningTime.title')] },
  { name: 'settings-licences', steps: [openSettings, press('settings:licences.title')] },
  { name: 'sync-hint', parameters: { icloud: 'full' } },
  { name: 'import-choice', steps: [openSettings, importFile(BACKUP)] },
  { name: 'import-replace', steps: [openSettings, importFile(BACKUP), press('backup:choice.replace')] },
  { name: 'import-invalid', steps: [openSettings, importFile('Shopping list')] },
  { name: 'paywall', steps: [openPaywall] },
  { name: 'paywall-loading', parameters: { appStore: 'slow' }, steps: [openPaywall] },
  { name: 'paywall-unreachable', parameters: { appStore: 'unreachable' }, steps: [openPaywall] },
  {
    name: 'paywall-pending',
    parameters: { purchase: 'pending' },
    steps: [openPaywall, ({ page }) => page.getByRole('button', { name: /4\.99/ }).click()],
  },
  { name: 'paywall-owned', parameters: { pro: 'on' }, steps: [openSettings, press('paywall:title')] },
];

/** Longer than a row's pause and move, which is the longest animation. */
const ANIMATION_TIMEOUT_MS = 1400;

export async function openScene(page: Page, scene: Scene, language: Language) {
  await openPreview(page, { device: 'window', language, ...scene.parameters });
  await expect(page.getByRole('heading').first()).toBeVisible();
  const user = createUser(page, language);
  for (const step of scene.steps ?? []) await step(user);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}
