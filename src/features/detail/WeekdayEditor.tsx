import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createWeekdayRepeat } from '@/domain/repeat';
import { useServices, useStoreSelector } from '@/shared/hooks/use-services';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS } from '@/shared/theme/tokens';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { RepeatEditor, type RepeatEditorProps } from './RepeatEditor';

/** Seven labels share the width of the sheet. */
const MAX_DAY_FONT_SCALE = 1.3;

interface Props extends RepeatEditorProps {
  initialWeekdays: number[];
}

export function WeekdayEditor({ initialWeekdays, ...props }: Props): ReactElement {
  const { colors, accent } = useTheme();
  const { t } = useTranslation('detail');
  const { formatter } = useServices();
  const weekStart = useStoreSelector(({ settings }) => settings.weekStart);
  const [weekdays, setWeekdays] = useState(initialWeekdays);

  function renderDay(weekday: number): ReactElement {
    const isChosen = weekdays.includes(weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        label={formatter.formatWeekday(weekday, 'weekday')}
        aria-checked={isChosen}
        onPress={() => setWeekdays(isChosen ? weekdays.filter((other) => other !== weekday) : [...weekdays, weekday])}
        style={[styles.day, { backgroundColor: isChosen ? accent.text : colors.field }]}
      >
        <Text
          variant="chip"
          color={isChosen ? colors.onAccent : colors.text}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {formatter.formatWeekday(weekday, 'shortWeekday')}
        </Text>
      </Touchable>
    );
  }

  return (
    <RepeatEditor
      repeat={weekdays.length > 0 ? createWeekdayRepeat(weekdays) : null}
      invalidMessage={t('repeat.noWeekday')}
      {...props}
    >
      <View style={styles.days}>{Array.from({ length: 7 }, (_, index) => renderDay((weekStart + index) % 7))}</View>
    </RepeatEditor>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: 4, paddingTop: 4 },
  day: { flex: 1, aspectRatio: 1, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
