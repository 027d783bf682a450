import { useState, type ReactElement } from 'react';
import { useObservable } from '@/shared/hooks/use-services';
import { DEFAULT_ACCOUNT_ID, FAKE_SYNC_MODES, type FakeSyncMode } from '../../test/fakes/fake-cloud';
import { Action, OptionSelect, PanelSection, Select, type PanelProps } from '../shell/controls';

const ACCOUNT_IDS = [DEFAULT_ACCOUNT_ID, 'account-2'];

export function SyncPanel({ preview }: PanelProps): ReactElement {
  const { cloud, device, secondDevice } = preview;
  const options = useObservable(preview.options);
  const [accountId, setAccountId] = useState(device.platform.syncStore.accountId);
  const [secondDeviceMode, setSecondDeviceMode] = useState(secondDevice.platform.syncStore.mode);

  function changeAccount(value: string): void {
    device.platform.syncStore.setAccountId(value);
    setAccountId(value);
  }

  function changeSecondDeviceMode(value: FakeSyncMode): void {
    secondDevice.platform.syncStore.setMode(value);
    setSecondDeviceMode(value);
  }

  /** The user does this in the system settings, and then returns to the app. */
  function deleteCloudData(): void {
    cloud.deleteZone('userDeletedZone', accountId);
    device.platform.lifecycle.setState('foreground');
  }

  return (
    <PanelSection title="iCloud sync">
      <OptionSelect preview={preview} name="icloud" label="iCloud" />
      <Select label="Account" value={accountId} values={ACCOUNT_IDS} onChange={changeAccount} />
      <OptionSelect preview={preview} name="secondDevice" label="Second device" />
      {options.secondDevice === 'on' && (
        <Select
          label="iCloud on the second device"
          value={secondDeviceMode}
          values={FAKE_SYNC_MODES}
          onChange={changeSecondDeviceMode}
        />
      )}
      <div className="panel-actions">
        <Action label="Delete the iCloud data" onClick={deleteCloudData} />
      </div>
      <p className="panel-note">
        Go offline, edit on both devices, then go online. The status is in Settings. The second device stays in the
        first account.
      </p>
    </PanelSection>
  );
}
