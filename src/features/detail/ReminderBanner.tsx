import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Todo } from '@/domain/records';
import { getReminderOffset } from '@/domain/reminders/reminder-offset';
import { useObservable, useServices } from '@/shared/hooks/use-services';
import { Banner } from '@/shared/ui/Banner';

/** Says why the to-do's reminder will not fire. */
export function ReminderBanner({ todo }: { todo: Todo }): ReactElement | null {
  const { t } = useTranslation('detail');
  const { reminders } = useServices();
  const permission = useObservable(reminders.permission);
  if (permission === 'granted' || todo.completedAt !== null || getReminderOffset(todo) === null) return null;

  return (
    <View style={styles.banner}>
      {permission === 'denied' ? (
        <Banner
          tone="warning"
          icon="notificationsOff"
          message={t('reminder.denied')}
          action={{ label: t('reminder.openSettings'), onPress: () => void reminders.openNotificationSettings() }}
        />
      ) : (
        // A reminder that arrived by sync, voice or import has not prompted for permission on this device.
        <Banner
          tone="info"
          icon="notifications"
          message={t('reminder.notDetermined')}
          action={{ label: t('reminder.allow'), onPress: () => void reminders.requestPermission() }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Closer to the Reminder row than the groups are to each other.
  banner: { marginTop: -10 },
});
