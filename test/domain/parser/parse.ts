import { parseLine, type ParseOptions, type ParseResult } from '@/domain/parser';
import { DEFAULT_OPTIONS } from './cases';

export function parse(line: string, options: Partial<ParseOptions> = {}): ParseResult {
  return parseLine(line, { ...DEFAULT_OPTIONS, ...options });
}
