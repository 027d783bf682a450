import { createParseOptions } from '@/domain/parse-options';
import { dismissChip, flipChip, interpretLine, type Chip, type LineDefaults } from '@/domain/quick-add/chips';
import { editLine, EMPTY_LINE, type Line } from '@/domain/quick-add/line';
import { DEFAULT_SETTINGS } from '@/domain/settings';

const TODAY = '2027-01-11';
const OPTIONS = createParseOptions(DEFAULT_SETTINGS, { date: TODAY, time: '10:00' });

const createLine = (text: string) => editLine(EMPTY_LINE, text);
const getInput = (line: Line, defaults?: LineDefaults) => interpretLine(line, OPTIONS, defaults).input;
const getChips = (line: Line, defaults?: LineDefaults) => interpretLine(line, OPTIONS, defaults).chips;
const getChip = (line: Line, kind: Chip['kind'], defaults?: LineDefaults) =>
  getChips(line, defaults).find((chip) => chip.kind === kind)!;
const dismissKind = (line: Line, kind: Chip['kind'], defaults?: LineDefaults) =>
  dismissChip(line, getChip(line, kind, defaults));
const flipTime = (line: Line) => flipChip(line, getChip(line, 'time'));

/** Types `text` one character at a time at `index`. */
function insertText(line: Line, index: number, text: string) {
  return [...text].reduce(
    (current, _, count) =>
      editLine(current, line.text.slice(0, index) + text.slice(0, count + 1) + line.text.slice(index)),
    line,
  );
}

it('orders the chips as date, time, repeat, tags', () => {
  const chips = getChips(createLine('#gym run every day 7am starting tomorrow'));

  expect(chips.map(({ kind }) => kind)).toEqual(['date', 'time', 'repeat', 'tag']);
});

describe('a dismissal', () => {
  it.each<[string, Chip['kind'], object]>([
    ['call tomorrow 3pm', 'date', { title: 'call tomorrow', date: TODAY, time: '15:00' }],
    ['call tomorrow 3pm', 'time', { title: 'call 3pm', date: '2027-01-12', time: null }],
    ['call at 8am', 'date', { title: 'call at 8am', date: null, time: null }],
    ['call tonight', 'time', { title: 'call tonight', date: null, time: null }],
    ['run every morning', 'time', { title: 'run every morning', repeat: null, time: null }],
    ['mow #Yard #yard #home', 'tag', { title: 'mow #Yard #yard', tags: ['home'] }],
    ['내일 오후 3시 우유', 'date', { title: '내일 우유', time: '15:00' }],
  ])('in "%s" of the %s chip leaves its words in the title', (text, kind, expected) => {
    expect(getInput(dismissKind(createLine(text), kind))).toMatchObject(expected);
  });

  it('survives typing after the phrase', () => {
    const line = insertText(dismissKind(createLine('read tomorrow'), 'date'), 13, ', the novel');

    expect(getInput(line)).toMatchObject({ title: 'read tomorrow, the novel', date: null });
  });

  it('survives typing directly before the phrase, even its own first letters', () => {
    const line = insertText(dismissKind(createLine('tomorrow never dies'), 'date'), 0, 'to watch: ');

    expect(getInput(line).date).toBeNull();
  });

  it('survives deleting text before the phrase', () => {
    expect(getInput(editLine(dismissKind(createLine('now read tomorrow'), 'date'), 'read tomorrow')).date).toBeNull();
  });

  it('resets when the phrase is edited', () => {
    const line = editLine(editLine(dismissKind(createLine('read tomorrow'), 'date'), 'read tomorro'), 'read tomorrow');

    expect(getInput(line).date).toBe('2027-01-12');
  });

  it('resets when the phrase is extended', () => {
    expect(getInput(editLine(dismissKind(createLine('report #work'), 'tag'), 'report #works')).tags).toEqual(['works']);
  });

  it('resets when the field is cleared', () => {
    const line = editLine(editLine(dismissKind(createLine('read tomorrow'), 'date'), ''), 'read tomorrow');

    expect(getInput(line).date).toBe('2027-01-12');
  });
});

describe('the AM/PM flip', () => {
  it('is undone by a second flip', () => {
    expect(getInput(flipTime(flipTime(createLine('call at 9'))))).toMatchObject({ date: TODAY, time: '21:00' });
  });

  it('survives typing elsewhere', () => {
    expect(getInput(insertText(flipTime(createLine('call at 9')), 4, ' mom')).time).toBe('09:00');
  });

  it('resets when the time is edited', () => {
    expect(getInput(editLine(flipTime(createLine('call at 9')), 'call at 8')).time).toBe('20:00');
  });

  it('does not move to a later time that replaces the flipped one', () => {
    expect(getInput(editLine(flipTime(createLine('call at 9')), 'call at 9 or at 3')).time).toBe('15:00');
  });
});

describe('a default', () => {
  const defaults = { date: TODAY, tagName: 'health' };

  it('fills what the line leaves out', () => {
    expect(getInput(createLine('stretch'), defaults)).toMatchObject({ date: TODAY, tags: ['health'] });
  });

  it("gives way to the line's own date and tag", () => {
    expect(getInput(createLine('stretch tomorrow #Health'), defaults)).toMatchObject({
      date: '2027-01-12',
      tags: ['Health'],
    });
  });

  it('is removed by a tap on its chip', () => {
    expect(getInput(dismissKind(createLine('stretch'), 'date', defaults), defaults)).toMatchObject({
      date: null,
      tags: ['health'],
    });
  });

  it('shows no chip while the field is empty', () => {
    expect(getChips(EMPTY_LINE, defaults)).toEqual([]);
  });
});

it.each([
  ['milk #a', 'milk #aa', 8],
  ['milk # today', 'milk #g today', 7],
  ['milk #gr today', 'milk #g today', 7],
  ['#호 우유', '#회 우유', 2],
])('locates the cursor after the edit from "%s" to "%s" at %i', (oldText, newText, expected) => {
  expect(editLine(createLine(oldText), newText).cursorIndex).toBe(expected);
});
