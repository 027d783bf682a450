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

  const exporting = useMutation({
    mutationFn: backup.exportBackup,
    onSuccess: (outcome) => outcome === 'shared' && showToast({ message: t('exported') }),
    onError: () => showToast({ message: t('exportFailed') }),
  });
  const opening = useMutation({
    mutationFn: (source: 'file' | 'safetyCopy') => (source === 'file' ? backup.pickBackup() : backup.readSafetyCopy()),
    onSettled: () => setIsSheetOpen(true),
  });

  const idleState = exporting.isPending || opening.isPending ? 'disabled' : 'enabled';
  const openingSource = opening.isPending ? opening.variables : null;
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Group title={t('title')} footer={t('explanation')}>
        <ActionRow
          icon="upload"
          title={t('export')}
          state={exporting.isPending ? 'busy' : idleState}
          progress={progress}
          onPress={() => exporting.mutate()}
        />
        <ActionRow
          icon="download"
          title={t('import')}
          state={openingSource === 'file' ? 'busy' : idleState}
          progress={progress}
          onPress={() => opening.mutate('file')}
        />
        {safetyCopyInstant !== null && (
          <ActionRow
            icon="history"
            title={t('safetyCopy')}
            subtitle={formatDateTime(t, services, safetyCopyInstant)}
            state={openingSource === 'safetyCopy' ? 'busy' : idleState}
            progress={progress}
            onPress={() => opening.mutate('safetyCopy')}
          />
        )}
      </Group>
      {opening.data && (
        <ImportSheet key={opening.submittedAt} backup={opening.data} isOpen={isSheetOpen} onClose={closeSheet} />
      )}
      {opening.isError && (
        <BackupProblemSheet
          problem={opening.error instanceof BackupError ? opening.error.problem : { kind: 'unreadable' }}
          isOpen={isSheetOpen}
          onChooseFile={() => opening.mutate('file')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
