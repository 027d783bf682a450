import type { ReactElement } from 'react';
import { Icon } from '@/shared/ui/Icon';
import { getItemKey, getMessage, getSummary, type WidgetProps } from './presentation';
import type { WidgetItem } from './widget-content';
import { ItemRow, WidgetFrame } from './widget-parts';

export function LockScreenWidgets({ clockText, ...props }: WidgetProps & { clockText: string }): ReactElement {
  const { content, localize } = props;
  const { openCount, lockScreenItems } = content.kind === 'list' ? content : { openCount: 0, lockScreenItems: [] };
  const message = getMessage(content);

  function getDetails(item: WidgetItem): string | null {
    if (item.isCompleted) return null;
    return [item.label, openCount > 1 && localize('%lld more', openCount - 1)].filter(Boolean).join(' · ');
  }

  return (
    <div className="wallpaper lock-screen">
      <WidgetFrame name="Inline widget" className="inline" {...props}>
        <Icon name={message?.icon ?? 'checklist'} size={18} color="currentColor" />
        <span className="widget-title">{getSummary(content, localize)}</span>
      </WidgetFrame>
      <div className="lock-screen-clock" aria-hidden>
        {clockText}
      </div>
      <WidgetFrame name="Rectangular widget" className="rectangular" {...props}>
        {lockScreenItems.map((item) => (
          <ItemRow key={getItemKey(item)} item={item} label={getDetails(item)} {...props} />
        ))}
        {message && (
          <div className="widget-message">
            <Icon name={message.icon} size={20} color="currentColor" />
            {localize(message.key)}
          </div>
        )}
      </WidgetFrame>
      <WidgetFrame name="Circular widget" className="circular" {...props}>
        {openCount > 0 ? (
          <>
            <strong>{openCount}</strong>
            {localize('left')}
          </>
        ) : (
          <Icon name={message?.icon ?? 'check'} size={28} color="currentColor" />
        )}
      </WidgetFrame>
    </div>
  );
}
