// Validators for values that come from outside the app: backups, cloud records and pending queue entries.
// Unknown keys are dropped, and a missing optional key takes its default.
import { z } from 'zod';
import { MINUTES_PER_DAY } from './calendar';
import {
  COLOR_COUNT,
  MAX_SUBTASK_TITLE_LENGTH,
  MAX_TODO_TITLE_LENGTH,
  NO_REMINDER,
  type RepeatRule,
  type Subtask,
  type Tag,
  type Todo,
} from './records';
import { MAX_REPEAT_INTERVAL, MIN_REPEAT_INTERVAL, type Repeat } from './repeat';
import { validateTagName } from './tag-name';
import { validateTitle } from './todos';

/** One year. `planReminders` steps through every occurrence of a repeat that falls within the offset. */
const MAX_REMINDER_OFFSET_MIN = 365 * MINUTES_PER_DAY;

export const idSchema = z.guid().toLowerCase();
export const instantSchema = z.int();
export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: -1 });
export const colorIndexSchema = z
  .int()
  .min(0)
  .max(COLOR_COUNT - 1);
export const weekdaySchema = z.int().min(0).max(6);
export const tagNameSchema = z.string().refine((name) => validateTagName(name) === null);
export const todoTitleSchema = z.string().refine((title) => validateTitle(title, MAX_TODO_TITLE_LENGTH) === null);

const weekdaySetSchema = z
  .array(weekdaySchema)
  .min(1)
  .transform((days) => [...new Set(days)].sort());

const repeatOptions = [
  z.object({ kind: z.enum(['daily', 'weekdays']) }),
  z.object({ kind: z.enum(['weekly', 'weekdaySet', 'monthlyLastWeekday']), weekdays: weekdaySetSchema }),
  z.object({ kind: z.literal('monthlyDay'), dayOfMonth: z.int().min(1).max(31) }),
  z.object({ kind: z.literal('everyNDays'), interval: z.int().min(MIN_REPEAT_INTERVAL).max(MAX_REPEAT_INTERVAL) }),
] as const;

export const repeatSchema: z.ZodType<Repeat> = z.discriminatedUnion('kind', repeatOptions);

const baseFields = { id: idSchema, updatedAt: instantSchema, deletedAt: instantSchema.nullable().default(null) };

export const todoSchema = z.object({
  ...baseFields,
  title: todoTitleSchema,
  notes: z.string().nullable().default(null),
  dueDate: localDateSchema.nullable().default(null),
  dueTime: localTimeSchema.nullable().default(null),
  timeAmbiguous: z.boolean().default(false),
  completedAt: instantSchema.nullable().default(null),
  tagIds: z.array(idSchema).default([]),
  repeatRuleId: idSchema.nullable().default(null),
  reminderOffsetMin: z.int().min(NO_REMINDER).max(MAX_REMINDER_OFFSET_MIN).nullable().default(null),
  sortIndex: z.number(),
  createdAt: instantSchema,
}) satisfies z.ZodType<Todo>;

export const subtaskSchema = z.object({
  ...baseFields,
  todoId: idSchema,
  title: z.string().refine((title) => validateTitle(title, MAX_SUBTASK_TITLE_LENGTH) === null),
  done: z.boolean().default(false),
  sortIndex: z.number(),
}) satisfies z.ZodType<Subtask>;

export const tagSchema = z.object({
  ...baseFields,
  name: tagNameSchema,
  colorIndex: colorIndexSchema,
}) satisfies z.ZodType<Tag>;

export const repeatRuleSchema: z.ZodType<RepeatRule> = z.object(baseFields).and(repeatSchema);
