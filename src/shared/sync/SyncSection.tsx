import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { isConfirmationStatus, type SyncStatus } from '@/services/sync/sync-status';
import { useObservable, useServices } from '@/shared/hooks/use-services';
import { useTheme } from '@/shared/theme/theme';
import { Button } from '@/shared/ui/Button';
import { Group } from '@/shared/ui/Group';
import { GroupRow } from '@/shared/ui/GroupRow';
import type { IconName } from '@/shared/ui/icons';
import { SyncActionSheet } from './SyncActionSheet';
import { useLastSyncLabel } from './use-last-sync-label';
import { useSyncActionSheet } from './use-sync-action-sheet';

const STATUS_ICONS: Record<SyncStatus, IconName> = {
  off: 'cloudOff',
  synced: 'cloudDone',
  syncing: 'cloudSync',
  waiting: 'cloudSync',
  signedOut: 'cloudOff',
  storageFull: 'cloudAlert',
  accountChanged: 'cloudAlert',
  cloudDataDeleted: 'cloudAlert',
  updateRequired: 'cloudAlert',
};

/** The iCloud section of Settings. */
export function SyncSection(): ReactElement {
  const { t } = useTranslation('sync');
  const { colors, accent } = useTheme();
  const { sync } = useServices();
  const status = useObservable(sync.status);
  const lastSyncLabel = useLastSyncLabel();
  const { sheetProps, openSheet } = useSyncActionSheet(status);

  const footer = status === 'synced' || status === 'syncing' ? undefined : t(`explanation.${status}`);
  return (
    <>
      <Group title={t('title')} footer={footer}>
        <GroupRow
          icon={STATUS_ICONS[status]}
          title={t('sync')}
          subtitle={status === 'synced' ? lastSyncLabel : t(`status.${status}`)}
          accessory={
            <Switch
              aria-label={t('switchLabel')}
              value={status !== 'off'}
              onValueChange={sync.setEnabled}
              trackColor={{ true: accent.fill, false: colors.control }}
            />
          }
        />
        {isConfirmationStatus(status) && <Button variant="link" label={t('resume')} onPress={openSheet} />}
      </Group>
      {sheetProps && <SyncActionSheet {...sheetProps} />}
    </>
  );
}
