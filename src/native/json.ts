/** Also matches an escaped backslash, so that the text after one is not read as an escape. */
const UNPAIRED_SURROGATE_ESCAPE = /\\\\|\\ud[89a-f][0-9a-f]{2}/gi;

/**
 * Replaces each unpaired surrogate in the result of `JSON.stringify`, which escapes no other surrogate, with U+FFFD.
 * An imported title or tag name can have one, and Swift's `JSONDecoder` would reject the whole text.
 */
export function replaceUnpairedSurrogates(json: string): string {
  return json.replace(UNPAIRED_SURROGATE_ESCAPE, (match) => (match === '\\\\' ? match : '\uFFFD'));
}
