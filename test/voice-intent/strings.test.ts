import { readdirSync, readFileSync } from 'node:fs';

const DIRECTORY = 'ios/Hanjul/Intents';

const readText = (fileName) => readFileSync(`${DIRECTORY}/${fileName}`, 'utf8');
const readStrings = (fileName) => JSON.parse(readText(fileName)).strings;
const findLiterals = (source, pattern) => [...source.matchAll(pattern)].map(([, literal]) => literal);
const swiftSource = readdirSync(DIRECTORY)
  .filter((fileName) => fileName.endsWith('.swift'))
  .map(readText)
  .join('\n');

describe('the Siri phrases', () => {
  const phrases = findLiterals(swiftSource, /"(.*\\\(\.applicationName\).*)"/g).map((phrase) =>
    phrase.replace('\\(.applicationName)', '${applicationName}'),
  );
  const { en, ko } = readStrings('AppShortcuts.xcstrings')[phrases[0]].localizations;

  it('are the same in Swift and in the catalogue', () => {
    expect(en.stringSet.values).toEqual(phrases);
  });

  it.each(ko.stringSet.values)('name the app in Korean: %s', (phrase) => {
    expect(phrase).toContain('${applicationName}');
  });
});

it('has a Korean translation for each string of the intent', () => {
  const keys = findLiterals(swiftSource, /"(.*)", table: "Intents"/g).map((key) =>
    key.replace('\\(\\.$text)', '${text}'),
  );
  const translatedKeys = Object.entries(readStrings('Intents.xcstrings'))
    .filter(([, { localizations }]) => localizations.ko.stringUnit.value)
    .map(([key]) => key);

  expect(new Set(translatedKeys)).toEqual(new Set(keys));
});
