import { getMoment, type Clock } from '@/domain/clock';
import { createCompletionEntry } from '@/domain/widgets/queue-entry';
import type { FakeAppGroup } from '../../test/fakes/fake-app-group';
import { selectContent, type WidgetContent, type WidgetItem, type WidgetSource } from './widget-content';
import { createWidgetState } from './widget-state';

/** Stands in for the widget extension's process, which knows only the app group's files and the clock. */
export interface WidgetExtension {
  getContent(source: WidgetSource): WidgetContent;
  toggleItem(item: WidgetItem): void;
}

export function createWidgetExtension(appGroup: FakeAppGroup, clock: Clock): WidgetExtension {
  return {
    getContent(source) {
      const snapshot = appGroup.getSnapshot();
      return selectContent(snapshot && createWidgetState(snapshot, appGroup.getQueueFiles()), source, getMoment(clock));
    },
    toggleItem: (item) => appGroup.appendEntry(createCompletionEntry(item.id, !item.isCompleted, getMoment(clock))),
  };
}
