import type { CSSProperties, ReactElement, ReactNode } from 'react';
import { Icon } from '@/shared/ui/Icon';
import { getItemUrl, getWidgetUrl, type WidgetProps } from './presentation';
import type { WidgetItem } from './widget-content';

interface FrameProps extends Pick<WidgetProps, 'content' | 'onOpenUrl'> {
  name: string;
  className: string;
  style?: CSSProperties;
  children: ReactNode;
}

/** A click outside the controls opens the widget's own link, as on iOS. */
export function WidgetFrame({ name, className, style, content, onOpenUrl, children }: FrameProps): ReactElement {
  return (
    <div
      role="group"
      aria-label={name}
      className={`widget ${className}`}
      style={style}
      onClick={({ target }) => (target as Element).closest('button') ?? onOpenUrl(getWidgetUrl(content))}
    >
      {children}
    </div>
  );
}

interface RowProps extends Pick<WidgetProps, 'onToggle' | 'onOpenUrl'> {
  item: WidgetItem;
  label: string | null;
}

export function ItemRow({ item, label, onToggle, onOpenUrl }: RowProps): ReactElement {
  return (
    <div className={`widget-row ${item.isCompleted ? 'completed' : ''}`}>
      <button role="checkbox" aria-checked={item.isCompleted} aria-label={item.title} onClick={() => onToggle(item)}>
        <span className="widget-circle">
          {item.isCompleted && <Icon name="check" size={16} color="currentColor" />}
        </span>
      </button>
      <button className="widget-link" onClick={() => onOpenUrl(getItemUrl(item))}>
        <span className="widget-title">{item.title}</span>
        {label && <span className={`widget-label ${item.isOverdue ? 'overdue' : ''}`}>{label}</span>}
      </button>
    </div>
  );
}
