import { suggestTags } from '@/domain/quick-add/tag-suggestions';
import { createTag } from '../../support/records';

const TAGS = ['Work', 'workout', '회사'].map((name) => createTag(name));

it.each([
  ['report #', ['Work', 'workout', '회사']],
  ['report #wo', ['Work', 'workout']],
  ['report #work', ['workout']],
  ['report #work ', []],
  ['scale F#', []],
  ['#ㅎ', ['회사']],
  ['#호', ['회사']],
  ['#횟', ['회사']],
  ['#하', []],
])('suggests for "%s" the tags %j', (text, expected) => {
  expect(suggestTags(text, text.length, TAGS).map(({ tag }) => tag.name)).toEqual(expected);
});

it('completes the tag at the cursor and keeps the rest of the line', () => {
  expect(suggestTags('send #wo tomorrow', 8, TAGS)[0]?.text).toBe('send #Work tomorrow');
});
