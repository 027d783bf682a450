import type { LocalTime } from '@/domain/calendar';
import type { ParseLanguage } from '@/domain/settings';
import type { TodoInput } from '@/domain/todos';

export const MAX_LINE_LENGTH = 2000;

/** UTF-16 offsets into the line. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Span extends TextRange {
  kind: 'date' | 'time' | 'repeat' | 'tag';
}

export interface ParseOptions {
  /** Read as local time. */
  now: Date;
  /** `auto` accepts both languages in one line. */
  language: ParseLanguage;
  morningTime: LocalTime;
  eveningTime: LocalTime;
  /** 0 is Sunday. */
  weekStart: number;
  /** Text that stays in the title: no phrase that overlaps one of these ranges is recognised. */
  dismissedRanges?: readonly TextRange[];
  /** Swaps the AM/PM guess of an ambiguous time. */
  isMeridiemFlipped?: boolean;
}

export interface ParseResult extends TodoInput {
  /** The phrases that left the title, in text order. */
  spans: Span[];
}
