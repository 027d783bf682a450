import { getMoment } from '@/domain/clock';
import { createParseOptions } from '@/domain/parse-options';
import { interpretLine, type LineDefaults, type LineInterpretation } from '@/domain/quick-add/chips';
import type { Line } from '@/domain/quick-add/line';
import { useServices, useStoreSelector } from '@/shared/hooks/use-services';

/** Returns a function that interprets a line with the user's settings, at the time of the call. */
export function useLineInterpreter(defaults?: LineDefaults): (line: Line) => LineInterpretation {
  const { clock } = useServices();
  const settings = useStoreSelector((state) => state.settings);
  return (line) => interpretLine(line, createParseOptions(settings, getMoment(clock)), defaults);
}
