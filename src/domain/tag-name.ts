import { countCharacters, MAX_TAG_NAME_LENGTH } from './records';

export type TagNameError = 'empty' | 'tooLong' | 'invalidCharacter';

/** Two names with the same key are the same tag. */
export function getTagKey(name: string): string {
  return name.normalize('NFKC').toLowerCase();
}

export function truncateTagName(name: string): string {
  return [...name.normalize('NFC')].slice(0, MAX_TAG_NAME_LENGTH).join('');
}

/** Removes what users type around a name: white space and a leading `#`. */
export function normalizeTagName(input: string): string {
  return input
    .trim()
    .replace(/^[#＃]+/, '')
    .normalize('NFC');
}

export function validateTagName(name: string): TagNameError | null {
  if (name === '') return 'empty';
  if (/[\s#＃]/.test(name)) return 'invalidCharacter';
  return countCharacters(name) > MAX_TAG_NAME_LENGTH ? 'tooLong' : null;
}
