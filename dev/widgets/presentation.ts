// The preview's counterpart of the extension's WidgetPresentation.swift, with text from the extension's catalogue.
import type { Locale } from '@/domain/formatter';
import type { IconName } from '@/shared/ui/icons';
import catalogueText from '../../ios/HanjulWidget/Localizable.xcstrings?raw';
import type { WidgetContent, WidgetItem, WidgetNotice } from './widget-content';

/** `key` is the English text, with a format specifier for each of `values`. */
export type Localize = (key: string, ...values: (string | number)[]) => string;

export interface WidgetProps {
  content: WidgetContent;
  localize: Localize;
  onToggle: (item: WidgetItem) => void;
  onOpenUrl: (url: string) => void;
}

export interface WidgetMessage {
  icon: IconName;
  key: string;
}

interface Catalogue {
  strings: Record<string, { localizations: Record<string, { stringUnit: { value: string } }> }>;
}

const catalogue: Catalogue = JSON.parse(catalogueText);

const NOTICE_MESSAGES: Record<WidgetNotice, WidgetMessage> = {
  missingSnapshot: { icon: 'checklist', key: 'Open Hanjul to get started' },
  expiredSnapshot: { icon: 'history', key: 'Open Hanjul to update' },
  needsPro: { icon: 'lockFill', key: 'Unlock tag widgets with Pro' },
  tagNotChosen: { icon: 'sellFill', key: 'Edit this widget to choose a tag' },
  tagDeleted: { icon: 'sellFill', key: 'Tag deleted. Edit this widget to choose another' },
};

export function createLocalize(language: Locale['language']): Localize {
  return (key, ...values) => {
    const template = catalogue.strings[key]?.localizations[language]?.stringUnit.value ?? key;
    let nextIndex = 0;
    return template.replace(
      /%(?:(\d)\$)?(?:@|lld)/g,
      (_, position) => `${values[position ? position - 1 : nextIndex++]}`,
    );
  };
}

/** Returns null if there are items to show. */
export function getMessage(content: WidgetContent): WidgetMessage | null {
  if (content.kind !== 'list') return NOTICE_MESSAGES[content.kind];
  if (content.items.length > 0) return null;
  if (content.openCount > 0) return { icon: 'checklist', key: 'Open Hanjul to see more' };
  if (content.tag) return { icon: 'sellFill', key: 'Nothing with this tag' };
  return { icon: 'sunnyFill', key: 'Nothing for today' };
}

export function getSummary(content: WidgetContent, localize: Localize): string {
  if (content.kind !== 'list' || content.openCount === 0) return localize(getMessage(content)?.key ?? 'All done');
  const { tag, openCount } = content;
  return tag ? localize('%lld left in #%@', openCount, tag.name) : localize('%lld left today', openCount);
}

export function getWidgetUrl(content: WidgetContent): string {
  if (content.kind === 'needsPro') return 'hanjul://pro';
  return content.kind === 'list' && content.tag ? `hanjul://tag/${content.tag.id}` : 'hanjul://today';
}

export function getItemUrl({ id }: WidgetItem): string {
  return `hanjul://todo/${id.todoId}${id.dueDate ? `?date=${id.dueDate}` : ''}`;
}

export function getItemKey({ id }: WidgetItem): string {
  return `${id.todoId}:${id.dueDate}`;
}
