import type { Records } from '@/domain/records';
import { findOccurrence } from '@/domain/widgets/occurrence';
import type { StackParams } from '@/shared/navigation/routes';

type StackRoute = { [Name in keyof StackParams]: { name: Name; params?: StackParams[Name] } }[keyof StackParams];

const LINK_PATTERN = /^hanjul:\/\/(\w+)(?:\/([\w-]+))?(?:\?(.*))?$/;

/** Returns the route that a link from a widget or a notification opens, or null if `url` is not such a link. */
export function resolveLink(url: string, records: Records): StackRoute | null {
  const [, target, id, query = ''] = LINK_PATTERN.exec(url) ?? [];
  const params = new URLSearchParams(query);
  const focusesBar = params.has('add');

  if (target === 'today') return { name: 'Tabs', params: { screen: 'Today', params: { focusesBar } } };
  if (target === 'pro') return { name: 'Paywall' };
  if (target === 'tag' && id) return { name: 'TagList', params: { tagId: id, focusesBar } };
  if (target === 'todo' && id) {
    const occurrence = findOccurrence(records, { todoId: id, dueDate: params.get('date') });
    return { name: 'Detail', params: { todoId: occurrence?.id ?? id } };
  }
  return null;
}
