import { toWallClockDate, type Moment } from './clock';
import type { ParseOptions } from './parser/types';
import type { Settings } from './settings';

export type ParseSettings = Pick<Settings, 'parseLang' | 'morningTime' | 'eveningTime' | 'weekStart'>;

export function pickParseSettings({ parseLang, morningTime, eveningTime, weekStart }: Settings): ParseSettings {
  return { parseLang, morningTime, eveningTime, weekStart };
}

export function createParseOptions(settings: ParseSettings, now: Pick<Moment, 'date' | 'time'>): ParseOptions {
  const { parseLang, morningTime, eveningTime, weekStart } = settings;
  return { now: toWallClockDate(now.date, now.time), language: parseLang, morningTime, eveningTime, weekStart };
}
