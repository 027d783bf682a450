import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { flipMeridiem, type LocalTime } from '@/domain/calendar';
import { useServices } from '@/shared/hooks/use-services';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS } from '@/shared/theme/tokens';
import { PILL_HIT_SLOP } from '@/shared/ui/Pill';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

/** One button that shows both halves of the day, with that of `time` selected. */
export function MeridiemToggle({ time, onFlip }: { time: LocalTime; onFlip: () => void }): ReactElement {
  const { colors, accent } = useTheme();
  const { formatter } = useServices();
  const { t } = useTranslation(['quickAdd', 'format']);
  const selectedMeridiem = time < '12:00' ? 'am' : 'pm';

  return (
    <Touchable
      label={t('changeTime', { time: formatter.formatTime(flipMeridiem(time)) })}
      onPress={onFlip}
      hitSlop={PILL_HIT_SLOP}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: colors.background }]}>
        {(['am', 'pm'] as const).map((meridiem) => (
          <View
            key={meridiem}
            style={[styles.segment, meridiem === selectedMeridiem && { backgroundColor: accent.text }]}
          >
            <Text
              variant="chip"
              color={meridiem === selectedMeridiem ? colors.onAccent : accent.text}
              style={styles.text}
            >
              {t(`format:${meridiem}`)}
            </Text>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: 4 },
  track: { flexDirection: 'row', borderRadius: RADIUS.pill },
  segment: { borderRadius: RADIUS.pill, paddingHorizontal: 7, paddingVertical: 3 },
  text: { fontSize: 12 },
});
