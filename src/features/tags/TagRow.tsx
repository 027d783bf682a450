import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tag } from '@/domain/records';
import { useTheme } from '@/shared/theme/theme';
import { SIZE } from '@/shared/theme/tokens';
import { Divider } from '@/shared/ui/Divider';
import { Icon } from '@/shared/ui/Icon';
import { getAccessibilityActionProps } from '@/shared/ui/SwipeRow';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

const TILE_SIZE = 36;
const GAP = 14;

interface Props {
  tag: Tag;
  openCount: number;
  onOpen: (tag: Tag) => void;
  onEdit: (tag: Tag) => void;
}

export const TagRow = memo(function TagRow({ tag, openCount, onOpen, onEdit }: Props): ReactElement {
  const { colors, getAccent } = useTheme();
  const { t } = useTranslation('tags');
  const palette = getAccent(tag.colorIndex);
  return (
    <View style={styles.container}>
      <Touchable
        label={t('rowLabel', { name: tag.name, openCount })}
        onPress={() => onOpen(tag)}
        onLongPress={() => onEdit(tag)}
        style={styles.row}
        {...getAccessibilityActionProps([{ label: t('edit'), onPress: () => onEdit(tag) }])}
      >
        <View style={[styles.tile, { backgroundColor: palette.tint }]}>
          <Icon name="tag" size={19} color={palette.text} />
        </View>
        <Text style={styles.name}>{tag.name}</Text>
        <View style={styles.count}>
          <Text color={colors.secondaryText}>{openCount}</Text>
          <Icon name="chevronRight" size={20} color={colors.control} />
        </View>
      </Touchable>
      <Divider leftInset={TILE_SIZE + GAP} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingLeft: SIZE.screenMargin, paddingRight: SIZE.screenMargin - 5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 10.5 },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  name: { flex: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
