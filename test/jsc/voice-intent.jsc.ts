import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { handleRequest } from '@/voice-intent';
import { ALL_CASES, getExpectedResult } from '../domain/parser/cases';
import { createSnapshotText, createVoiceRequest } from '../support/voice';

const BUNDLE_FILE = 'build/jsc/voice-intent.js';
const REQUESTS_FILE = 'build/jsc/requests.json';

// The shell has timers, which a JSContext lacks.
const DRIVER = `
  delete globalThis.setTimeout;
  load('${BUNDLE_FILE}');
  print(JSON.stringify(JSON.parse(readFile('${REQUESTS_FILE}')).map((json) => HanjulVoiceIntent.handleRequest(json))));
`;

function handleRequestsInJsc(requests: string[], timeZone = 'Asia/Seoul'): string[] {
  writeFileSync(REQUESTS_FILE, JSON.stringify(requests));
  const options = { encoding: 'utf8', maxBuffer: Infinity, env: { ...process.env, TZ: timeZone } } as const;
  return JSON.parse(execFileSync('jsc', ['--useJIT=false', '-e', DRIVER], options));
}

const createRequests = (lines, fields) => lines.map((line) => JSON.stringify(createVoiceRequest(line, fields)));
const PRO = { snapshotText: createSnapshotText({ proUnlocked: true }) };
const LINES = ALL_CASES.map(({ line }) => line);

beforeAll(() => execFileSync(process.execPath, ['scripts/bundle-voice-intent.mjs', BUNDLE_FILE]));

it('queues the result that the parser tables expect for each line with a title', () => {
  const cases = ALL_CASES.filter(({ title }) => title.trim() !== '');
  const lines = cases.map(({ line }) => line);

  const inputs = handleRequestsInJsc(createRequests(lines, PRO)).map(
    (json) => JSON.parse(JSON.parse(json).entryText).input,
  );

  expect(inputs).toEqual(cases.map((parserCase) => getExpectedResult({ date: '2027-01-11', ...parserCase })));
});

it.each([
  ['in English with Pro', LINES, PRO, 'Asia/Seoul'],
  ['in Korean without a snapshot', LINES, { locale: { language: 'ko', uses24HourClock: true } }, 'Asia/Seoul'],
  ['with decomposed Hangul', LINES.map((line) => line.normalize('NFD')), PRO, 'Asia/Seoul'],
  ['west of Greenwich', LINES, { ...PRO, utcOffset: -480 }, 'America/Los_Angeles'],
])('responds as Node does to each line of the parser tables, %s', (_, lines, fields, timeZone) => {
  const requests = createRequests(lines, fields);

  expect(handleRequestsInJsc(requests, timeZone)).toEqual(requests.map((json) => handleRequest(json)));
});
