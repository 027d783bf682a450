import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { SIZE } from '@/shared/theme/tokens';
import { GROUP_PADDING } from './Group';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value?: string;
  /** Drawn in place of `value`, which VoiceOver still reads. */
  accessory?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

export function GroupRow({ title, subtitle, icon, value, accessory, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      {icon && <Icon name={icon} color={colors.secondaryText} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text>{title}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" color={colors.secondaryText}>
              {subtitle}
            </Text>
          )}
        </View>
        {accessory ?? (value !== undefined && <Text color={colors.secondaryText}>{value}</Text>)}
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={[title, subtitle, value].filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      {content}
      <View style={styles.chevron}>
        <Icon name="chevronRight" size={20} color={colors.control} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.settingsRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GROUP_PADDING,
    paddingVertical: 9,
  },
  // The value wraps below the title when large text leaves no room beside it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  titles: { flexShrink: 1, gap: 2 },
  chevron: { marginHorizontal: -5 },
});
