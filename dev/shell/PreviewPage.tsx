import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useObservable } from '@/shared/hooks/use-services';
import { ProPanel } from '../pro/ProPanel';
import { RemindersPanel } from '../reminders/RemindersPanel';
import { SyncPanel } from '../sync/SyncPanel';
import { VoicePanel } from '../voice/VoicePanel';
import { WidgetsPanel } from '../widgets/WidgetsPanel';
import type { PanelProps } from './controls';
import { DevicePanel } from './DevicePanel';
import { DeviceView } from './DeviceView';
import { usePreviewScheme } from './use-preview-state';

const MIN_PANEL_WINDOW_WIDTH = 900;
const IPHONE_SIZE = { width: 393, height: 852 };
const IPAD_SIZE = { width: 1024, height: 768 };

const PANELS = [DevicePanel, WidgetsPanel, VoicePanel, RemindersPanel, SyncPanel, ProPanel];

export function PreviewPage({ preview }: PanelProps): ReactElement {
  const options = useObservable(preview.options);
  const colorScheme = usePreviewScheme(preview);
  const { width, height } = useWindowDimensions();
  const fillsWindow = options.device === 'window' || (options.device === 'auto' && width < MIN_PANEL_WINDOW_WIDTH);
  const framedSize = options.device === 'ipad' ? IPAD_SIZE : IPHONE_SIZE;

  return (
    <main className={`preview ${colorScheme} ${fillsWindow ? 'full-window' : ''}`}>
      <DeviceView
        device={preview.device}
        colorScheme={colorScheme}
        {...(fillsWindow ? { width, height } : framedSize)}
      />
      {!fillsWindow && options.secondDevice === 'on' && (
        <DeviceView device={preview.secondDevice} colorScheme={colorScheme} {...IPHONE_SIZE} />
      )}
      {!fillsWindow && (
        <div className="panel">
          {PANELS.map((Panel) => (
            <Panel key={Panel.name} preview={preview} />
          ))}
        </div>
      )}
    </main>
  );
}
