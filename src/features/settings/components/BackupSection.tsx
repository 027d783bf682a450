import { useMutation } from '@tanstack/react-query';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupError } from '@/domain/backup/backup-error';
import { useObservable, useServices } from '@/shared/hooks/use-services';
import { useToasts } from '@/shared/screen/toasts';
import { Group } from '@/shared/ui/Group';
import { ActionRow } from './ActionRow';
import { formatDateTime } from './backup-text';
import { BackupProblemSheet } from './BackupProblemSheet';
import { ImportSheet } from './ImportSheet';

export function BackupSection(): ReactElement {
  const { t } = useTranslation('backup');
  const services = useServices();
  const { backup, store } = services;
  const { showToast } = useToasts();
  const progress = useObservable(backup.progress);
  const safetyCopyInstant = useSyncExternalStore(store.subscribe, backup.getSafetyCopyInstant);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const exportMutation = useMutation({
    mutationFn: backup.exportBackup,
    onSuccess: (outcome) => outcome === 'shared' && showToast({ message: t('exported') }),
    onError: () => showToast({ message: t('exportFailed') }),
  });
  const readMutation = useMutation({
    mutationFn: (source: 'file' | 'safetyCopy') => (source === 'file' ? backup.pickBackup() : backup.readSafetyCopy()),
    onSettled: () => setIsSheetOpen(true),
    // A parsed backup can be large.
    gcTime: 0,
  });

  const idleState = exportMutation.isPending || readMutation.isPending ? 'disabled' : 'enabled';
  const pendingSource = readMutation.isPending ? readMutation.variables : null;
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Group title={t('title')} footer={t('explanation')}>
        <ActionRow
          icon="upload"
          title={t('export')}
          state={exportMutation.isPending ? 'busy' : idleState}
          progress={progress}
          onPress={() => exportMutation.mutate()}
        />
        <ActionRow
          icon="download"
          title={t('import')}
          state={pendingSource === 'file' ? 'busy' : idleState}
          progress={progress}
          onPress={() => readMutation.mutate('file')}
        />
        {safetyCopyInstant !== null && (
          <ActionRow
            icon="history"
            title={t('safetyCopy')}
            subtitle={formatDateTime(t, services, safetyCopyInstant)}
            state={pendingSource === 'safetyCopy' ? 'busy' : idleState}
            progress={progress}
            onPress={() => readMutation.mutate('safetyCopy')}
          />
        )}
      </Group>
      {readMutation.data && (
        <ImportSheet
          key={readMutation.submittedAt}
          backup={readMutation.data}
          isOpen={isSheetOpen}
          onClose={closeSheet}
        />
      )}
      {readMutation.isError && (
        <BackupProblemSheet
          problem={readMutation.error instanceof BackupError ? readMutation.error.problem : { kind: 'unreadable' }}
          isOpen={isSheetOpen}
          onChooseFile={() => readMutation.mutate('file')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
