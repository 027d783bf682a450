import type { CSSProperties, ReactElement } from 'react';
import { createTheme, type ColorScheme } from '@/shared/theme/theme';
import { Icon } from '@/shared/ui/Icon';
import { getItemKey, getMessage, getWidgetUrl, type WidgetProps } from './presentation';
import { ItemRow, WidgetFrame } from './widget-parts';

const ITEM_COUNTS = { small: 3, medium: 6 };

interface Props extends WidgetProps {
  name: string;
  size: keyof typeof ITEM_COUNTS;
  colorScheme: ColorScheme;
}

export function HomeScreenWidget({ name, size, colorScheme, ...props }: Props): ReactElement {
  const { content, localize, onOpenUrl } = props;
  const list = content.kind === 'list' ? content : null;
  const message = getMessage(content);
  const { colors, accent } = createTheme(colorScheme, list?.colorIndex ?? 0);
  const style = {
    '--background': colors.background,
    '--primary': colors.text,
    '--secondary': colors.secondaryText,
    '--control': colors.control,
    '--danger': colors.danger,
    '--accent-fill': list ? accent.fill : colors.control,
    '--accent-text': accent.text,
  } as CSSProperties;

  return (
    <WidgetFrame name={name} className={`home ${size}`} style={style} {...props}>
      {list && (
        <div className="widget-header">
          <strong>{list.tag ? `#${list.tag.name}` : localize('Today')}</strong>
          {list.openCount > 0 && <span>{list.openCount}</span>}
          <button aria-label={localize('Add a to-do')} onClick={() => onOpenUrl(`${getWidgetUrl(list)}?add=1`)}>
            <Icon name="add" size={20} color="currentColor" />
          </button>
        </div>
      )}
      {message ? (
        <div className="widget-message">
          <Icon name={message.icon} size={32} color="var(--accent-fill)" />
          {localize(message.key)}
        </div>
      ) : (
        <div className="widget-rows">
          {list?.items.slice(0, ITEM_COUNTS[size]).map((item) => (
            <ItemRow key={getItemKey(item)} item={item} label={size === 'medium' ? item.shortLabel : null} {...props} />
          ))}
        </div>
      )}
    </WidgetFrame>
  );
}
