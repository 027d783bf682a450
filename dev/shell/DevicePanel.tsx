import type { ReactElement } from 'react';
import { addDays, MS_PER_HOUR } from '@/domain/calendar';
import { getMoment } from '@/domain/clock';
import { useObservable } from '@/shared/hooks/use-services';
import { DATA_SETS } from '../sample-data';
import { Action, OptionSelect, PanelSection, type PanelProps } from './controls';
import { useMoment } from './use-preview-state';

const DATA_SET_LABELS = { sample: 'Sample data', empty: 'No data', long: 'Long text', large: '10,000 to-dos' };

export function DevicePanel({ preview }: PanelProps): ReactElement {
  const { clock, device } = preview;
  const now = useMoment(clock);
  const isOpen = useObservable(device.runtime) !== null;
  const setTime = ({ date, time }: { date: string; time: string }): void => clock.setLocalTime(`${date}T${time}`);

  return (
    <PanelSection title="Device">
      <label className="panel-row">
        Clock
        <input
          className="control"
          type="datetime-local"
          value={`${now.date}T${now.time}`}
          onChange={({ target }) => target.value && clock.setLocalTime(target.value)}
        />
      </label>
      <div className="panel-actions">
        <Action label="+1 hour" onClick={() => setTime(getMoment(clock, clock.getInstant() + MS_PER_HOUR))} />
        <Action label="+1 day" onClick={() => setTime({ ...now, date: addDays(now.date, 1) })} />
        <Action label={isOpen ? 'Close the app' : 'Open the app'} onClick={isOpen ? device.closeApp : device.openApp} />
      </div>
      <OptionSelect preview={preview} name="scheme" label="Colour scheme" />
      <OptionSelect preview={preview} name="language" label="Language" />
      <OptionSelect preview={preview} name="hours" label="Hour cycle" />
      <OptionSelect preview={preview} name="device" label="Screen" />
      <OptionSelect preview={preview} name="storage" label="Storage" />
      <div className="panel-actions">
        {DATA_SETS.map((dataSet) => (
          <Action key={dataSet} label={DATA_SET_LABELS[dataSet]} onClick={() => void preview.loadDataSet(dataSet)} />
        ))}
      </div>
    </PanelSection>
  );
}
