import type { ReactElement } from 'react';
import { useTheme } from '@/shared/theme/theme';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color={colors.danger}>
      {message}
    </Text>
  );
}
