// Two devices can each create a record for the same tag name while offline. Such records are read as one tag and
// edited together. Rewriting their to-dos instead could overwrite edits that another device has not uploaded yet.
import { v4 as createUuid } from 'uuid';
import type { Changes } from './changes';
import type { Instant } from './clock';
import { memoizeByIdentity } from './memoize';
import { COLOR_COUNT, deleteRecord, editRecord, isLive, type Records, type Tag, type Todo } from './records';
import { getTagKey, truncateTagName } from './tag-name';

export interface TagIndex {
  /** One record for each live tag, sorted by name. */
  tags: readonly Tag[];
  byKey: ReadonlyMap<string, Tag>;
  /** Maps the id of every live record to the record that represents its name. */
  byId: ReadonlyMap<string, Tag>;
}

export function buildTagIndex(table: Records['tags']): TagIndex {
  const byKey = new Map<string, Tag>();
  const byId = new Map<string, Tag>();
  for (const tag of [...table.values()].filter(isLive).sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const key = getTagKey(tag.name);
    const representative = byKey.get(key) ?? tag;
    byKey.set(key, representative);
    byId.set(tag.id, representative);
  }
  const tags = [...byKey].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, tag]) => tag);
  return { tags, byKey, byId };
}

/** The cached `buildTagIndex`, for the store's immutable tables. Not for a `Draft`. */
export const getTagIndex = memoizeByIdentity(buildTagIndex);

export function getTodoTags(index: TagIndex, todo: Todo): Tag[] {
  return [...new Set(todo.tagIds.flatMap((tagId) => index.byId.get(tagId) ?? []))];
}

export function hasTag(index: TagIndex, todo: Todo, tag: Tag): boolean {
  return todo.tagIds.some((tagId) => index.byId.get(tagId) === tag);
}

/** Returns the tag for each of `names`, and the subset of them that does not exist in `index` yet. */
export function resolveTagNames(
  index: TagIndex,
  names: readonly string[],
  now: Instant,
): { tags: Tag[]; createdTags: Tag[] } {
  const tagsByKey = new Map<string, Tag>();
  const createdTags: Tag[] = [];
  for (const name of names.map(truncateTagName)) {
    const key = getTagKey(name);
    let tag = tagsByKey.get(key) ?? index.byKey.get(key);
    if (!tag) {
      tag = {
        id: createUuid(),
        name,
        colorIndex: chooseTagColor(index, createdTags.length),
        updatedAt: now,
        deletedAt: null,
      };
      createdTags.push(tag);
    }
    tagsByKey.set(key, tag);
  }
  return { tags: [...tagsByKey.values()], createdTags };
}

/** Returns the name and colour that `name`, one of the `names` of a line, will have once the line is saved. */
export function getTagLabel(index: TagIndex, name: string, names: readonly string[]): Pick<Tag, 'name' | 'colorIndex'> {
  const tag = index.byKey.get(getTagKey(name));
  if (tag) return { name: tag.name, colorIndex: tag.colorIndex };
  const newNames = names.filter((other) => !index.byKey.has(getTagKey(other)));
  return { name, colorIndex: chooseTagColor(index, newNames.indexOf(name)) };
}

/** New tags cycle through the colours, starting after the default accent. `position` counts the tags of one action. */
function chooseTagColor(index: TagIndex, position: number): number {
  return (index.tags.length + position + 1) % COLOR_COUNT;
}

export function editTag(
  records: Records,
  tagId: string,
  fields: Partial<Pick<Tag, 'name' | 'colorIndex'>>,
  now: Instant,
): Changes {
  return { tags: getTagRecords(records, tagId).map((tag) => editRecord<Tag>(tag, fields, now)) };
}

export function deleteTag(records: Records, tagId: string, now: Instant): Changes {
  return replaceTag(records, tagId, [], now);
}

export function mergeTags(records: Records, sourceTagId: string, targetTagId: string, now: Instant): Changes {
  return replaceTag(records, sourceTagId, [targetTagId], now);
}

function replaceTag(records: Records, tagId: string, replacementIds: string[], now: Instant): Changes {
  const tags = getTagRecords(records, tagId);
  const removedIds = new Set(tags.map((tag) => tag.id));
  const todos = [...records.todos.values()]
    .filter((todo) => isLive(todo) && todo.tagIds.some((id) => removedIds.has(id)))
    .map((todo) => {
      const tagIds = todo.tagIds.flatMap((id) => (removedIds.has(id) ? replacementIds : id));
      return editRecord(todo, { tagIds: [...new Set(tagIds)] }, now);
    });
  return { todos, tags: tags.map((tag) => deleteRecord(tag, now)) };
}

/** Returns every live record that has the same name as `tagId`. */
function getTagRecords(records: Records, tagId: string): Tag[] {
  const { byId } = buildTagIndex(records.tags);
  return [...records.tags.values()].filter((tag) => isLive(tag) && byId.get(tag.id) === byId.get(tagId));
}
