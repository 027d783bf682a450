import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS } from '@/shared/theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './use-announcement';

interface Props {
  tone: 'info' | 'warning' | 'danger';
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, message, action }: Props): ReactElement {
  const { colors, accent } = useTheme();
  const { color, backgroundColor } = {
    info: { color: accent.text, backgroundColor: accent.tint },
    warning: { color: colors.warning, backgroundColor: colors.warningTint },
    danger: { color: colors.danger, backgroundColor: colors.dangerTint },
  }[tone];
  useAnnouncement(message);

  return (
    <View role="alert" style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <Text variant="callout" color={color}>
          {message}
        </Text>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} hitSlop={12}>
            <Text variant="section" color={color} style={styles.action}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADIUS.card,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: 1 },
  action: { textDecorationLine: 'underline' },
});
