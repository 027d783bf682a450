import { createContext } from 'react';
import type { Line } from '@/domain/quick-add/line';

/** The unsubmitted line of each bar that has a `storageKey`, kept while its screen is closed. */
export const SavedLinesContext = createContext(new Map<string, Line>());
