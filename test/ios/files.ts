import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');
export const IOS_ROOT = path.join(PROJECT_ROOT, 'ios');

export function readIosFile(relativePath) {
  return readFileSync(path.join(IOS_ROOT, relativePath), 'utf8');
}

/** Returns the sorted paths, relative to ios/, of the entries under `directory` whose names match `pattern`. */
export function listIosFiles(directory, pattern) {
  return readdirSync(path.join(IOS_ROOT, directory), { recursive: true })
    .filter((name) => pattern.test(name))
    .map((name) => path.join(directory, name))
    .sort();
}

/** Returns the first capture group of every match. */
export function findAll(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}
