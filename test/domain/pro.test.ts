import { FREE_ENTITLEMENT, getEffectiveAccentIndex, needsPro, type Choice } from '@/domain/pro';
import { DEFAULT_SETTINGS } from '@/domain/settings';

const FREE_CHOICES: Choice[] = [
  { kind: 'repeat', repeat: { kind: 'daily' } },
  { kind: 'repeat', repeat: { kind: 'weekdays' } },
  { kind: 'repeat', repeat: { kind: 'weekly', weekdays: [1] } },
  { kind: 'repeat', repeat: { kind: 'monthlyDay', dayOfMonth: 31 } },
  { kind: 'accent', accentIndex: 0 },
  { kind: 'icon', iconVariant: 'light' },
  { kind: 'widgetSource', source: 'today' },
];

const PRO_CHOICES: Choice[] = [
  { kind: 'repeat', repeat: { kind: 'weekdaySet', weekdays: [1, 3] } },
  { kind: 'repeat', repeat: { kind: 'everyNDays', interval: 2 } },
  { kind: 'repeat', repeat: { kind: 'monthlyLastWeekday', weekdays: [5] } },
  { kind: 'accent', accentIndex: 1 },
  { kind: 'icon', iconVariant: 'dark' },
  { kind: 'widgetSource', source: 'tag' },
];

it.each(FREE_CHOICES)('allows %j without Pro', (choice) => {
  expect(needsPro(FREE_ENTITLEMENT, choice)).toBe(false);
});

it.each(PRO_CHOICES)('allows %j only with Pro', (choice) => {
  expect([needsPro(FREE_ENTITLEMENT, choice), needsPro({ proUnlocked: true }, choice)]).toEqual([true, false]);
});

it('draws the default accent while Pro is missing', () => {
  expect(getEffectiveAccentIndex({ ...DEFAULT_SETTINGS, accentIndex: 3 }, FREE_ENTITLEMENT)).toBe(0);
});
