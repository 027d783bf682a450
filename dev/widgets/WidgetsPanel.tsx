import { useEffect, useReducer, useState, type ReactElement } from 'react';
import { getReminderId } from '@/domain/reminders/reminder';
import { useObservable } from '@/shared/hooks/use-services';
import { Action, PanelSection, Select, type PanelProps } from '../shell/controls';
import { useMoment, usePreviewScheme } from '../shell/use-preview-state';
import { HomeScreenWidget } from './HomeScreenWidget';
import { LockScreenWidgets } from './LockScreenWidgets';
import { createLocalize, type WidgetProps } from './presentation';
import type { WidgetItem, WidgetSource } from './widget-content';
import { createWidgetExtension } from './widget-extension';
import './widgets.css';

export function WidgetsPanel({ preview }: PanelProps): ReactElement {
  const { clock, device } = preview;
  const { appGroup, locale, notifier } = device.platform;
  const colorScheme = usePreviewScheme(preview);
  const now = useMoment(clock);
  const isAppOpen = useObservable(device.runtime) !== null;
  const [, reloadWidgets] = useReducer((reloadCount: number) => reloadCount + 1, 0);
  useEffect(() => appGroup.subscribeToFiles(reloadWidgets), [appGroup]);
  const [tagId, setTagId] = useState<string | null>(null);
  const [sourceKind, setSourceKind] = useState<WidgetSource['kind']>('today');

  const extension = createWidgetExtension(appGroup, clock);

  function toggleItem(item: WidgetItem): void {
    const { todoId, dueDate } = item.id;
    extension.toggleItem(item);
    // As SetTodoCompletedIntent.swift does. Here only the app restores the reminder after an uncheck.
    if (!item.isCompleted && dueDate !== null) void notifier.cancelReminder(getReminderId(todoId, dueDate));
  }

  const getWidgetProps = (kind: WidgetSource['kind']): WidgetProps => ({
    content: extension.getContent({ kind, tagId }),
    localize: createLocalize(locale.language),
    onToggle: toggleItem,
    onOpenUrl: device.openUrl,
  });

  return (
    <PanelSection title="Widgets">
      <div className="wallpaper">
        <HomeScreenWidget name="Small widget" size="small" colorScheme={colorScheme} {...getWidgetProps('today')} />
        <HomeScreenWidget name="Tag widget" size="small" colorScheme={colorScheme} {...getWidgetProps('tag')} />
        <HomeScreenWidget
          name="Medium widget"
          size="medium"
          colorScheme={colorScheme}
          {...getWidgetProps(sourceKind)}
        />
      </div>
      <LockScreenWidgets clockText={now.time.replace(/^0/, '')} {...getWidgetProps(sourceKind)} />
      <label className="panel-row">
        Widget tag
        <select
          className="control"
          aria-label="Widget tag"
          value={tagId ?? ''}
          onChange={({ target }) => setTagId(target.value || null)}
        >
          <option value="">none</option>
          {appGroup.getSnapshot()?.tags.map((tag) => (
            <option key={tag.id} value={tag.id}>{`#${tag.name}`}</option>
          ))}
        </select>
      </label>
      <Select
        label="Medium and Lock Screen list"
        value={sourceKind}
        values={['today', 'tag']}
        onChange={setSourceKind}
      />
      <div className="panel-row">
        <p className="panel-note">Pending queue entries: {appGroup.getQueueFiles().length}</p>
        {!isAppOpen && <Action label="Delete the snapshot" onClick={appGroup.deleteSnapshot} />}
      </div>
    </PanelSection>
  );
}
