import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { GroupRow } from '@/shared/ui/GroupRow';
import type { IconName } from '@/shared/ui/icons';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  state: 'enabled' | 'disabled' | 'busy';
  /** The completed fraction, shown while the row is busy. */
  progress?: number | null;
  onPress: () => void;
}

/** A row that starts work. It has no chevron, because it opens no further settings. */
export function ActionRow({ icon, title, subtitle, state, progress = null, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const busyIndicator = (
    <View style={styles.busyIndicator}>
      {progress !== null && <Text color={colors.secondaryText}>{formatProgress(progress)}</Text>}
      <ActivityIndicator aria-hidden color={colors.secondaryText} />
    </View>
  );
  return (
    <Touchable
      label={[title, subtitle].filter(Boolean).join(', ')}
      disabled={state !== 'enabled'}
      aria-busy={state === 'busy'}
      onPress={onPress}
    >
      <GroupRow icon={icon} title={title} subtitle={subtitle} accessory={state === 'busy' && busyIndicator} />
    </Touchable>
  );
}

function formatProgress(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

const styles = StyleSheet.create({
  busyIndicator: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
