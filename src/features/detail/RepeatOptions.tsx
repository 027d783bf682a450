import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getWeekday } from '@/domain/calendar';
import { getRepeatKey, getRepeatPresets, getRepeatStart, isSameRepeat } from '@/domain/detail/repeat-options';
import { setRepeat } from '@/domain/detail/todo-edits';
import { needsPro } from '@/domain/pro';
import type { Todo } from '@/domain/records';
import { isAdvancedRepeat, MIN_REPEAT_INTERVAL, type Repeat } from '@/domain/repeat';
import { useCommit } from '@/shared/hooks/use-commit';
import { useRepeatPaywall } from '@/shared/hooks/use-repeat-paywall';
import { useServices, useStoreSelector, useToday } from '@/shared/hooks/use-services';
import { DividedList } from '@/shared/ui/DividedList';
import { OptionRow } from '@/shared/ui/OptionRow';
import { ProBadge } from '@/shared/ui/ProBadge';
import { IntervalEditor } from './IntervalEditor';
import { WeekdayEditor } from './WeekdayEditor';

interface Props {
  todo: Todo;
  repeat: Repeat | null;
  onDone: () => void;
}

export function RepeatOptions({ todo, repeat: current, onDone }: Props): ReactElement {
  const { t } = useTranslation(['detail', 'common']);
  const { formatter } = useServices();
  const { requestRepeat } = useRepeatPaywall();
  const commit = useCommit();
  const today = useToday().date;
  const entitlement = useStoreSelector((state) => state.entitlement);
  const [editor, setEditor] = useState<'weekdays' | 'interval' | null>(null);
  // Read once, so that the options do not change while the sheet slides away after a choice has moved the date.
  const [start] = useState(() => getRepeatStart(todo, today));
  const [presets] = useState(() => getRepeatPresets(start, current));
  const weekdays = current?.kind === 'weekdaySet' ? current.weekdays : [getWeekday(start)];
  const interval = current?.kind === 'everyNDays' ? current.interval : MIN_REPEAT_INTERVAL;

  function selectRepeat(repeat: Repeat | null): void {
    // An existing advanced repeat keeps working without Pro.
    if (isSameRepeat(repeat, current)) return onDone();
    requestRepeat(repeat, {
      onAllowed() {
        commit((records, now) => setRepeat(records, todo.id, repeat, now));
        onDone();
      },
    });
  }

  function renderOption(repeat: Repeat, title: string, onPress: () => void): ReactElement {
    const isSelected = isSameRepeat(repeat, current);
    const isLocked = !isSelected && needsPro(entitlement, { kind: 'repeat', repeat });
    const shownTitle = isSelected ? formatter.formatRepeat(repeat) : title;
    return (
      <OptionRow
        key={getRepeatKey(repeat)}
        title={shownTitle}
        label={isLocked ? `${shownTitle}, ${t('common:pro')}` : shownTitle}
        accessory={isLocked && <ProBadge />}
        isSelected={isSelected}
        onPress={onPress}
      />
    );
  }

  const renderPreset = (repeat: Repeat): ReactElement =>
    renderOption(repeat, formatter.formatRepeat(repeat), () => selectRepeat(repeat));

  const editorProps = { start, onSubmit: selectRepeat, onCancel: () => setEditor(null) };
  if (editor === 'weekdays') return <WeekdayEditor initialWeekdays={weekdays} {...editorProps} />;
  if (editor === 'interval') return <IntervalEditor initialInterval={interval} {...editorProps} />;
  return (
    <DividedList role="radiogroup" aria-label={t('repeat.title')}>
      <OptionRow title={t('repeat.never')} isSelected={current === null} onPress={() => selectRepeat(null)} />
      {presets.filter((preset) => !isAdvancedRepeat(preset)).map(renderPreset)}
      {renderOption({ kind: 'weekdaySet', weekdays }, t('repeat.chosenDays'), () => setEditor('weekdays'))}
      {renderOption({ kind: 'everyNDays', interval }, t('repeat.everyFewDays'), () => setEditor('interval'))}
      {presets.filter(isAdvancedRepeat).map(renderPreset)}
    </DividedList>
  );
}
