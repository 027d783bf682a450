import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ConfirmationStatus } from '@/services/sync/sync-status';
import { useServices } from '@/shared/hooks/use-services';
import { useTheme } from '@/shared/theme/theme';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';

interface Props {
  reason: ConfirmationStatus;
  isOpen: boolean;
  onClose: () => void;
}

/** Either choice changes the sync status, on which the parent closes the sheet. */
export function UploadConfirmationSheet({ reason, isOpen, onClose }: Props): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { colors } = useTheme();
  const { sync } = useServices();
  return (
    <Sheet isOpen={isOpen} title={t(`confirmation.${reason}.title`)} onClose={onClose}>
      <Text variant="callout" color={colors.secondaryText}>
        {t(`confirmation.${reason}.message`)}
      </Text>
      <View style={styles.buttons}>
        <Button label={t(`confirmation.${reason}.confirm`)} onPress={sync.confirmUpload} />
        <Button variant="secondary" label={t('confirmation.turnOff')} onPress={() => sync.setEnabled(false)} />
        <Button variant="link" label={t('common:cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 10, marginTop: 20 },
});
