import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackupProblem } from '@/domain/backup/backup-error';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Explanation } from '@/shared/ui/Explanation';
import { Sheet } from '@/shared/ui/Sheet';
import { formatProblemCause, formatProblemTitle } from './backup-text';

interface Props {
  problem: BackupProblem;
  isOpen: boolean;
  onChooseFile: () => void;
  onClose: () => void;
}

export function BackupProblemSheet({ problem, isOpen, onChooseFile, onClose }: Props): ReactElement {
  const { t } = useTranslation('backup');
  const { t: tCommon } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={formatProblemTitle(t, problem)} onClose={onClose}>
      <Banner tone="danger" icon="error" message={formatProblemCause(t, problem)} />
      <Explanation>{t('problem.unchanged')}</Explanation>
      <Button label={t('problem.chooseAnother')} onPress={onChooseFile} />
      <Button variant="link" label={tCommon('cancel')} onPress={onClose} />
    </Sheet>
  );
}
