import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@/shared/theme/theme';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';

interface Props {
  isOpen: boolean;
  isTodoDeleted: boolean;
  onKeep: () => void;
  onDiscard: () => void;
}

export function DiscardSheet({ isOpen, isTodoDeleted, onKeep, onDiscard }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation(['detail', 'common']);
  return (
    <Sheet isOpen={isOpen} title={t('discard.title')} onClose={onKeep}>
      <Text color={colors.secondaryText}>{t(isTodoDeleted ? 'discard.deletedMessage' : 'discard.invalidMessage')}</Text>
      <Button label={t(isTodoDeleted ? 'common:cancel' : 'discard.keepEditing')} onPress={onKeep} />
      <Button variant="destructive" label={t('discard.confirm')} onPress={onDiscard} />
    </Sheet>
  );
}
