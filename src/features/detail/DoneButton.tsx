import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '@/shared/screen/NavigationBar';
import { useTheme } from '@/shared/theme/theme';
import { SIZE } from '@/shared/theme/tokens';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

/** Ends the edit from the navigation bar, since Return adds a line to the notes. */
export function DoneButton({ onPress }: { onPress: () => void }): ReactElement {
  const { accent } = useTheme();
  const { t } = useTranslation();
  return (
    <Touchable label={t('done')} onPress={onPress} style={styles.button}>
      <Text variant="headline" color={accent.text} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('done')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZE.minTouchTarget, justifyContent: 'center', paddingHorizontal: 14 },
});
