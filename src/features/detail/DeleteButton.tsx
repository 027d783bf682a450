import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/ui/Button';
import { Group } from '@/shared/ui/Group';

export function DeleteButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('detail');
  return (
    <Group>
      <View style={styles.row}>
        <Button variant="destructiveLink" label={t('delete')} onPress={onPress} />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 3 },
});
