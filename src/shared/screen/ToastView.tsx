import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS, SIZE } from '@/shared/theme/tokens';
import { ScaleIn } from '@/shared/ui/ScaleIn';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { useAnnouncement } from '@/shared/ui/use-announcement';
import { useToasts, type Toast } from './toasts';

export function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { colors, getAccent, accentIndex } = useTheme();
  const { hideToast } = useToasts();
  const { message, action } = toast;
  useAnnouncement(message);

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <ScaleIn role="status" initialScale={0.95} style={[styles.toast, { backgroundColor: colors.toast }]}>
      <Text variant="callout" color={colors.onToast} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={runAction} style={styles.action}>
          <Text variant="section" color={getAccent(accentIndex, 'dark').text}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </ScaleIn>
  );
}

const styles = StyleSheet.create({
  toast: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.toast },
  message: { flex: 1, paddingHorizontal: 16, paddingVertical: 12 },
  action: { minHeight: SIZE.minTouchTarget, justifyContent: 'center', paddingHorizontal: 16 },
});
