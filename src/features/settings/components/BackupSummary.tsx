import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Backup } from '@/domain/backup/backup';
import { useServices } from '@/shared/hooks/use-services';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS } from '@/shared/theme/tokens';
import { Text } from '@/shared/ui/Text';
import { formatDateTime } from './backup-text';

const COUNTED_TYPES = ['todos', 'subtasks', 'tags'] as const;

export function BackupSummary({ backup }: { backup: Backup }): ReactElement {
  const { t } = useTranslation('backup');
  const { colors } = useTheme();
  const services = useServices();
  return (
    <View accessible role="summary" style={[styles.card, { backgroundColor: colors.field }]}>
      <Text variant="section">{t('choice.savedAt', { dateTime: formatDateTime(t, services, backup.exportedAt) })}</Text>
      <View style={styles.counts}>
        {COUNTED_TYPES.map((type) => {
          const count = backup.records[type].length;
          return (
            <View key={type} style={styles.count}>
              <Text variant="title">{count.toLocaleString(services.formatter.locale.language)}</Text>
              <Text variant="caption" color={colors.secondaryText}>
                {t(`choice.${type}`, { count })}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, borderRadius: RADIUS.card, padding: 16 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  count: { flexGrow: 1 },
});
