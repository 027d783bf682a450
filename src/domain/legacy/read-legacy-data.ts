// The only reader of the earlier version's data. Its format is an assumption: see docs/backup.md.
import { v5 as deriveUuid } from 'uuid';
import { z } from 'zod';
import { getMoment, type Clock } from '@/domain/clock';
import { localDateSchema } from '@/domain/record-schemas';
import { COLOR_COUNT, MAX_TODO_TITLE_LENGTH, type Tag, type Todo } from '@/domain/records';
import { normalizeTagName, truncateTagName } from '@/domain/tag-name';

export const LEGACY_KEYS = ['todos', 'tags'] as const;

// Both constants are part of the stored format. With them every device derives the same records, older than any edit.
const LEGACY_NAMESPACE = 'b7d3a1f0-52c6-4e8b-8f27-94c0e6a3d15b';
const LEGACY_INSTANT = Date.UTC(2020, 0, 1);
const LEGACY_STAMP = { updatedAt: LEGACY_INSTANT, deletedAt: null };

const legacyIdSchema = z.union([z.string(), z.number()]).transform(String);

// An invalid optional field takes its default, and the to-do is kept.
const legacyTodoSchema = z.object({
  id: legacyIdSchema,
  title: z.string().trim(),
  done: z.boolean().catch(false),
  dueAt: z
    .union([
      localDateSchema,
      z.iso.datetime({ offset: true }),
      z
        .int()
        .min(0)
        .max(Date.UTC(9999, 0, 1)),
    ])
    .nullable()
    .catch(null),
  memo: z.string().trim().catch(''),
  tagIds: z.array(legacyIdSchema).catch([]),
});

const legacyTagSchema = z.object({ id: legacyIdSchema, name: z.string() });

type LegacyTodo = z.infer<typeof legacyTodoSchema>;
type LegacyTag = z.infer<typeof legacyTagSchema>;

/** Converts the values of `LEGACY_KEYS`. Throws if a value is not in the assumed format. */
export function readLegacyData(values: Record<string, string | null>, clock: Clock): { todos: Todo[]; tags: Tag[] } {
  const legacyTags = parseEntries(values, 'tags', legacyTagSchema).filter(({ name }) => normalizeTagName(name) !== '');
  const tagsByLegacyId = new Map(legacyTags.map((tag, index) => [tag.id, convertTag(tag, index)]));

  const todos = parseEntries(values, 'todos', legacyTodoSchema)
    .filter(({ title, memo }) => title !== '' || memo !== '')
    .map((todo, index) => ({
      ...LEGACY_STAMP,
      ...convertText(todo),
      ...convertDueAt(todo.dueAt, clock),
      id: deriveId('todos', todo.id, todo.title || todo.memo),
      timeAmbiguous: false,
      completedAt: todo.done ? LEGACY_INSTANT : null,
      tagIds: [...new Set(todo.tagIds)].flatMap((id) => tagsByLegacyId.get(id)?.id ?? []),
      repeatRuleId: null,
      reminderOffsetMin: null,
      sortIndex: index,
      createdAt: LEGACY_INSTANT,
    }));
  return { todos, tags: [...tagsByLegacyId.values()] };
}

/** Includes `text`, because a `legacyId` that is a counter can name different records on two devices. */
function deriveId(key: (typeof LEGACY_KEYS)[number], legacyId: string, text: string): string {
  return deriveUuid(`${key}:${legacyId}:${text}`, LEGACY_NAMESPACE);
}

function convertTag({ id, name }: LegacyTag, index: number): Tag {
  return {
    ...LEGACY_STAMP,
    id: deriveId('tags', id, name),
    name: truncateTagName(normalizeTagName(name).replace(/[\s#＃]+/g, '-')),
    colorIndex: (index + 1) % COLOR_COUNT,
  };
}

/** Skips a damaged entry. If no entry matches `schema`, the assumed format is wrong, and this throws. */
function parseEntries<T>(values: Record<string, string | null>, key: string, schema: z.ZodType<T>): T[] {
  const entries = z.array(z.unknown()).parse(JSON.parse(values[key] ?? '[]'));
  const parsed = entries.flatMap((entry) => schema.safeParse(entry).data ?? []);
  if (entries.length > 0 && parsed.length === 0) throw new Error(`No entry of legacy key "${key}" is readable.`);
  return parsed;
}

/** A title over the limit is kept whole in the notes. A to-do with only a memo takes it as its title. */
function convertText({ title, memo }: LegacyTodo): Pick<Todo, 'title' | 'notes'> {
  const [fullTitle, notes] = title === '' ? [memo, ''] : [title, memo];
  const shortTitle = [...fullTitle].slice(0, MAX_TODO_TITLE_LENGTH).join('');
  const paragraphs = shortTitle === fullTitle ? [notes] : [fullTitle, notes];
  return { title: shortTitle, notes: paragraphs.join('\n\n').trim() || null };
}

/** A date, or an instant at local midnight, is a to-do without a time. */
function convertDueAt(dueAt: LegacyTodo['dueAt'], clock: Clock): Pick<Todo, 'dueDate' | 'dueTime'> {
  if (dueAt === null) return { dueDate: null, dueTime: null };
  if (typeof dueAt === 'string' && !dueAt.includes('T')) return { dueDate: dueAt, dueTime: null };
  const { date, time } = getMoment(clock, new Date(dueAt).getTime());
  return { dueDate: date, dueTime: time === '00:00' ? null : time };
}
