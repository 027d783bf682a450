import { useMemo, type ReactElement } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '@/app/App';
import { useObservable } from '@/shared/hooks/use-services';
import type { ColorScheme } from '@/shared/theme/theme';
import { Action } from './controls';
import type { Device } from './device';
import { useMoment } from './use-preview-state';

const INSETS = {
  iphone: { top: 59, right: 0, bottom: 34, left: 0 },
  homeButtonIphone: { top: 20, right: 0, bottom: 0, left: 0 },
  landscapeIphone: { top: 0, right: 59, bottom: 21, left: 59 },
  ipad: { top: 24, right: 0, bottom: 20, left: 0 },
};

interface Props {
  device: Device;
  width: number;
  height: number;
  colorScheme: ColorScheme;
}

export function DeviceView({ device, width, height, colorScheme }: Props): ReactElement {
  const runtime = useObservable(device.runtime);
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = getInsets(width, height);

  return (
    <section className="device" aria-label={device.name} style={{ width, height }}>
      {runtime ? (
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>
            <App runtime={runtime} colorScheme={colorScheme} />
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      ) : (
        <div className="closed-app">
          Hanjul is closed.
          <Action label="Open Hanjul" onClick={device.openApp} />
        </div>
      )}
      {insets === INSETS.iphone && <StatusBar device={device} />}
      {insets.bottom > 0 && <div className="home-indicator" />}
    </section>
  );
}

function StatusBar({ device }: { device: Device }): ReactElement {
  const { time } = useMoment(device.platform.clock);
  return (
    <div className="status-bar" aria-hidden>
      {time.replace(/^0/, '')}
    </div>
  );
}

function getInsets(width: number, height: number): typeof INSETS.iphone {
  if (width >= 700) return height < 500 ? INSETS.landscapeIphone : INSETS.ipad;
  return height < 700 ? INSETS.homeButtonIphone : INSETS.iphone;
}
