import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tag } from '@/domain/records';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS } from '@/shared/theme/tokens';
import { Text } from '@/shared/ui/Text';

export function TagBadges({ tags }: { tags: readonly Tag[] }): ReactElement {
  const { getAccent } = useTheme();
  return (
    <View style={styles.badges}>
      {tags.map(({ id, name, colorIndex }) => (
        <View key={id} style={[styles.badge, { backgroundColor: getAccent(colorIndex).tint }]}>
          <Text variant="chip" color={getAccent(colorIndex).text} numberOfLines={1}>
            #{name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 6 },
  badge: { maxWidth: '100%', borderRadius: RADIUS.pill, paddingHorizontal: 11, paddingVertical: 5 },
});
