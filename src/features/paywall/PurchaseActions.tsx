import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useObservable, useServices } from '@/shared/hooks/use-services';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';

/** Buy and Restore, below the one notice that matters most. Both stay available after every failure. */
export function PurchaseActions({ onSaveWithoutRepeat }: { onSaveWithoutRepeat?: () => void }): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const { billing } = useServices();
  const isPurchasePending = useObservable(billing.isPurchasePending);
  const product = useQuery({ queryKey: ['proProduct'], queryFn: billing.getProProduct });
  const purchase = useMutation({ mutationFn: billing.buyPro, onMutate: (): void => restore.reset() });
  const restore = useMutation({ mutationFn: billing.restorePro, onMutate: (): void => purchase.reset() });
  const isBusy = purchase.isPending || restore.isPending;

  function renderNotice(): ReactElement | null {
    if (purchase.data === 'failed') return <Banner tone="danger" icon="error" message={t('purchaseFailed')} />;
    if (restore.data === 'failed') return <Banner tone="danger" icon="error" message={t('restoreOutcome.failed')} />;
    if (restore.data === 'nothingToRestore') {
      return <Banner tone="info" icon="info" message={t('restoreOutcome.nothingToRestore')} />;
    }
    if (isPurchasePending) return <Banner tone="info" icon="hourglassTop" message={t('purchasePending')} />;
    if (!product.isError) return null;
    const action = { label: t('common:retry'), onPress: () => void product.refetch() };
    return <Banner tone="warning" icon="cloudOff" message={t('storeUnreachable')} action={action} />;
  }

  function getBuyLabel(): string {
    if (purchase.isPending) return t('buying');
    if (product.isPending) return t('loadingPrice');
    return product.data ? t('buyFor', { price: product.data.displayPrice }) : t('buy');
  }

  const idleState = isBusy ? 'disabled' : 'enabled';
  return (
    <>
      {renderNotice()}
      <Button
        label={getBuyLabel()}
        state={purchase.isPending || product.isPending ? 'busy' : idleState}
        onPress={() => purchase.mutate()}
      />
      {onSaveWithoutRepeat && (
        <Button variant="secondary" label={t('saveWithoutRepeat')} state={idleState} onPress={onSaveWithoutRepeat} />
      )}
      <Button
        variant="link"
        label={t(restore.isPending ? 'restoring' : 'restore')}
        state={restore.isPending ? 'busy' : idleState}
        onPress={() => restore.mutate()}
      />
    </>
  );
}
