import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/shared/hooks/use-services';
import { useToasts } from '@/shared/screen/toasts';
import { Group } from '@/shared/ui/Group';
import { ActionRow } from './ActionRow';

export function RestoreSection(): ReactElement {
  const { t } = useTranslation('paywall');
  const { billing } = useServices();
  const { showToast } = useToasts();
  const restore = useMutation({
    mutationFn: billing.restorePro,
    onSuccess(outcome) {
      if (outcome !== 'cancelled') showToast({ message: t(`restoreOutcome.${outcome}`) });
    },
  });
  return (
    <Group>
      <ActionRow
        icon="shoppingBag"
        title={t('restore')}
        state={restore.isPending ? 'busy' : 'enabled'}
        onPress={() => restore.mutate()}
      />
    </Group>
  );
}
