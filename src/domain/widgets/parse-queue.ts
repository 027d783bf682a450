import { z } from 'zod';
import { parseJson } from '@/domain/json';
import {
  idSchema,
  instantSchema,
  localDateSchema,
  localTimeSchema,
  repeatSchema,
  tagNameSchema,
  todoTitleSchema,
} from '@/domain/record-schemas';
import { truncateTagName } from '@/domain/tag-name';
import { QUEUE_ENTRY_VERSION, type AddEntry, type CompletionEntry, type QueueFile } from './queue-entry';

/** The merge does not read the row of an add, so a damaged row cannot lose the to-do. */
export type MergeableEntry = CompletionEntry | Omit<AddEntry, 'row'>;

export interface ParsedQueueFile {
  name: string;
  /** Null if the file is damaged. */
  entry: MergeableEntry | null;
}

const baseFields = { version: z.literal(QUEUE_ENTRY_VERSION), at: instantSchema, todoId: idSchema };

// Swift's encoder leaves out a key whose value is nil.
const entrySchema: z.ZodType<MergeableEntry> = z.discriminatedUnion('kind', [
  z.object({
    ...baseFields,
    kind: z.literal('completion'),
    localDate: localDateSchema,
    dueDate: localDateSchema.nullable().default(null),
    isCompleted: z.boolean(),
  }),
  z.object({
    ...baseFields,
    kind: z.literal('add'),
    input: z.object({
      title: todoTitleSchema,
      date: localDateSchema.nullable(),
      time: localTimeSchema.nullable(),
      ambiguous: z.boolean(),
      tags: z.array(z.string().transform(truncateTagName).pipe(tagNameSchema)),
      repeat: repeatSchema.nullable(),
    }),
  }),
]);

const newerEntrySchema = z.object({ version: z.int().gt(QUEUE_ENTRY_VERSION) });

/** Returns the files in the order in which they were appended, without those that a later app version wrote. */
export function parseQueue(files: readonly QueueFile[]): ParsedQueueFile[] {
  return [...files]
    .sort((a, b) => (a.name < b.name ? -1 : 1))
    .flatMap(({ name, text }) => {
      const value = parseJson(text);
      const entry = entrySchema.safeParse(value).data ?? null;
      return !entry && newerEntrySchema.safeParse(value).success ? [] : { name, entry };
    });
}
