import { getMoment } from '@/domain/clock';
import { interpretTitleEdit } from '@/domain/detail/reparse';
import { EMPTY_LINE } from '@/domain/quick-add/line';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createFakeClock } from '../../fakes/fake-clock';

const TODAY = '2027-01-11';
const FRIDAY = '2027-01-15';
const now = getMoment(createFakeClock({ localTime: `${TODAY}T14:00` }));

function reparseTitle(savedTitle: string, text: string, dueDate: string | null = null) {
  return interpretTitleEdit({ ...EMPTY_LINE, text }, savedTitle, {
    todo: { dueDate },
    settings: DEFAULT_SETTINGS,
    now,
  });
}

describe('a phrase in the saved title', () => {
  it.each([
    ['Plan Friday', 'Plan Friday party'],
    ['Plan Friday', 'Please plan Friday'],
    ['Plan the Friday party', 'Host the Friday dinner'],
    ['Move Friday to Monday', 'Move Friday to Monday please'],
    ['Fix #bug at 3pm every day', 'Fix this #bug at 3pm every day'],
    ['내일 회의', '내일 회의 준비'],
  ])('stays text when "%s" becomes "%s"', (savedTitle, text) => {
    expect(reparseTitle(savedTitle, text)).toEqual({ title: text, edit: {}, chips: [] });
  });

  it('does not hide a new phrase of the same kind', () => {
    expect(reparseTitle('Plan Friday', 'tomorrow Plan Friday')).toMatchObject({
      title: 'Plan Friday',
      edit: { dueDate: '2027-01-12' },
    });
  });

  it('is recognised when it is typed a second time', () => {
    expect(reparseTitle('Friday report', 'Friday report Friday')).toMatchObject({
      title: 'Friday report',
      edit: { dueDate: FRIDAY },
    });
  });
});

describe('a new phrase', () => {
  it.each([
    ['tomorrow', FRIDAY, { dueDate: '2027-01-12' }],
    ['#work', FRIDAY, { addedTags: ['work'] }],
    ['4pm', FRIDAY, { dueTime: '16:00', timeAmbiguous: false }],
    ['9am', TODAY, { dueTime: '09:00', timeAmbiguous: false }],
    ['4pm', '2027-01-04', { dueTime: '16:00', timeAmbiguous: false }],
    ['9am', null, { dueDate: '2027-01-12', dueTime: '09:00', timeAmbiguous: false }],
    ['at 9', TODAY, { dueTime: '21:00', timeAmbiguous: true }],
    ['at 9', FRIDAY, { dueTime: '09:00', timeAmbiguous: true }],
    ['in 2 hours', FRIDAY, { dueDate: TODAY, dueTime: '16:00', timeAmbiguous: false }],
    ['every day', FRIDAY, { dueDate: FRIDAY, repeat: { kind: 'daily' } }],
    ['every day', '2027-01-04', { dueDate: TODAY, repeat: { kind: 'daily' } }],
    ['every week', FRIDAY, { dueDate: FRIDAY, repeat: { kind: 'weekly', weekdays: [5] } }],
    ['every Tuesday', FRIDAY, { dueDate: '2027-01-19', repeat: { kind: 'weekly', weekdays: [2] } }],
    ['오후 3시', FRIDAY, { dueTime: '15:00', timeAmbiguous: false }],
  ])('"%s" on a to-do due %s sets only %j', (phrase, dueDate, expectedEdit) => {
    const { title, edit } = reparseTitle('Report', `Report ${phrase}`, dueDate);

    expect({ title, edit }).toEqual({ title: 'Report', edit: expectedEdit });
  });

  it('shows no date chip for a time that leaves the date as it is', () => {
    expect(reparseTitle('Report', 'Report 4pm', FRIDAY).chips).toMatchObject([{ kind: 'time' }]);
  });
});
