import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Backup } from '@/domain/backup/backup';
import { useServices } from '@/shared/hooks/use-services';
import { useToasts } from '@/shared/screen/toasts';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Explanation } from '@/shared/ui/Explanation';
import { Sheet } from '@/shared/ui/Sheet';
import { BackupSummary } from './BackupSummary';

interface Props {
  backup: Backup;
  isOpen: boolean;
  onClose: () => void;
}

/** Offers Merge or Replace, and confirms Replace in a second step. */
export function ImportSheet({ backup, isOpen, onClose }: Props): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  const { backup: service } = useServices();
  const { showToast } = useToasts();
  const [step, setStep] = useState<'choice' | 'confirmation'>('choice');
  const importMutation = useMutation({
    mutationFn: async (mode: 'merge' | 'replace') =>
      mode === 'merge' ? service.mergeBackup(backup) : service.replaceWithBackup(backup),
    onSuccess(outcome) {
      if (outcome === 'copyFailed') return;
      showToast({ message: t(`outcome.${outcome}`) });
      onClose();
    },
    // The screen behind the sheet shows the failed write and offers to retry it.
    onError: onClose,
    gcTime: 0,
  });
  // The buttons stay inactive while the sheet closes: a second Replace would overwrite the safety copy.
  const otherState = importMutation.isPending || !isOpen ? 'disabled' : 'enabled';
  const mainState = importMutation.isPending ? 'busy' : otherState;

  return (
    <Sheet isOpen={isOpen} title={t(`${step}.title`)} onClose={() => !importMutation.isPending && onClose()}>
      <BackupSummary backup={backup} />
      <Explanation>{t(`${step}.explanation`)}</Explanation>
      {step === 'choice' ? (
        <>
          <Button label={t('choice.merge')} state={mainState} onPress={() => importMutation.mutate('merge')} />
          <Button
            variant="secondary"
            label={t('choice.replace')}
            state={otherState}
            onPress={() => setStep('confirmation')}
          />
        </>
      ) : (
        <>
          {importMutation.data === 'copyFailed' ? (
            <Banner tone="danger" icon="error" message={t('confirmation.copyFailed')} />
          ) : (
            <Banner tone="info" icon="history" message={t('confirmation.safetyCopy')} />
          )}
          <Button
            variant="destructive"
            label={t('confirmation.replace')}
            state={mainState}
            onPress={() => importMutation.mutate('replace')}
          />
          {/* In the position of the button that opened this step, so that a double tap confirms nothing. */}
          <Button
            variant="secondary"
            label={t('confirmation.goBack')}
            state={otherState}
            onPress={() => setStep('choice')}
          />
        </>
      )}
      <Button variant="link" label={t('common:cancel')} state={otherState} onPress={onClose} />
    </Sheet>
  );
}
