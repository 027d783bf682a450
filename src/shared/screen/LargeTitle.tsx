import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { SIZE } from '@/shared/theme/tokens';
import { Text } from '@/shared/ui/Text';
import { MAX_BAR_FONT_SCALE } from './NavigationBar';

interface Props {
  title: ReactNode;
  subtitle: string;
  accessory?: ReactNode;
}

export function LargeTitle({ title, subtitle, accessory }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <Pressable accessible={false} tabIndex={-1} onPress={Keyboard.dismiss} style={styles.texts}>
        <Text role="heading" variant="largeTitle" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="callout" color={colors.secondaryText} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {subtitle}
        </Text>
      </Pressable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: 8,
    paddingLeft: SIZE.screenMargin,
    paddingRight: SIZE.screenMargin - 2,
    paddingTop: 4,
    paddingBottom: 6,
  },
  texts: { flex: 1, gap: 2, paddingTop: 2 },
});
