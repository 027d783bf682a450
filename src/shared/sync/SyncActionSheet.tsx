import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isConfirmationStatus, type ActionStatus } from '@/services/sync/sync-status';
import { useServices } from '@/shared/hooks/use-services';
import { Button } from '@/shared/ui/Button';
import { Explanation } from '@/shared/ui/Explanation';
import { Sheet } from '@/shared/ui/Sheet';

export interface SyncActionSheetProps {
  reason: ActionStatus;
  isOpen: boolean;
  onClose: () => void;
}

/** Says why sync has stopped, and asks before an upload to a changed account or after a deletion of the iCloud data. */
export function SyncActionSheet({ reason, isOpen, onClose }: SyncActionSheetProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { sync } = useServices();
  const needsConfirmation = isConfirmationStatus(reason);
  const title = needsConfirmation ? t(`confirmation.${reason}.title`) : t(`status.${reason}`);

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Explanation>{needsConfirmation ? t(`confirmation.${reason}.message`) : t(`explanation.${reason}`)}</Explanation>
      <View style={styles.buttons}>
        {needsConfirmation ? (
          <Button label={t(`confirmation.${reason}.confirm`)} onPress={sync.confirmUpload} />
        ) : (
          <Button label={t('ok')} onPress={onClose} />
        )}
        <Button variant="secondary" label={t('turnOff')} onPress={() => sync.setEnabled(false)} />
        {needsConfirmation && <Button variant="link" label={t('common:cancel')} onPress={onClose} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 10, marginTop: 8 },
});
