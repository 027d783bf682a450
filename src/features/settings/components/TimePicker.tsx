import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createTime, getTimeParts, type LocalTime } from '@/domain/calendar';
import { useServices } from '@/shared/hooks/use-services';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS, SIZE } from '@/shared/theme/tokens';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

const MAX_COLUMN_COUNT = 6;
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

const formatTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** Any time in steps of five minutes is at most three taps away. */
export function TimePicker({ time, onChange }: { time: LocalTime; onChange: (time: LocalTime) => void }): ReactElement {
  const { t } = useTranslation(['settings', 'format']);
  const { uses24HourClock } = useServices().formatter.locale;
  const { hour, minute } = getTimeParts(time);
  const firstHour = uses24HourClock || hour < 12 ? 0 : 12;
  const hours = Array.from({ length: uses24HourClock ? 24 : 12 }, (_, index) => firstHour + index);

  return (
    <View style={styles.picker}>
      {!uses24HourClock && (
        <ValueGrid
          label={t('meridiem')}
          hidesLabel
          values={[0, 12]}
          selectedValue={firstHour}
          formatValue={(value) => t(value === 0 ? 'format:am' : 'format:pm')}
          onSelect={(value) => onChange(createTime(value + (hour % 12), minute))}
        />
      )}
      <ValueGrid
        label={t('hour')}
        values={hours}
        selectedValue={hour}
        formatValue={(value) => String(uses24HourClock ? value : value % 12 || 12)}
        onSelect={(value) => onChange(createTime(value, minute))}
      />
      <ValueGrid
        label={t('minute')}
        values={MINUTES}
        selectedValue={minute}
        formatValue={(value) => `:${formatTwoDigits(value)}`}
        onSelect={(value) => onChange(createTime(hour, value))}
      />
    </View>
  );
}

interface ValueGridProps {
  label: string;
  hidesLabel?: boolean;
  values: number[];
  selectedValue: number;
  formatValue: (value: number) => string;
  onSelect: (value: number) => void;
}

function ValueGrid({ label, hidesLabel, values, selectedValue, formatValue, onSelect }: ValueGridProps): ReactElement {
  const { colors, accent } = useTheme();
  // Rounded down, so that pixel rounding never wraps the last cell of a row.
  const flexBasis = `${Math.floor(100 / Math.min(values.length, MAX_COLUMN_COUNT))}%` as const;
  return (
    <View style={styles.section}>
      {!hidesLabel && (
        <Text variant="caption" color={colors.secondaryText}>
          {label}
        </Text>
      )}
      <View role="radiogroup" aria-label={label} style={[styles.grid, { backgroundColor: colors.field }]}>
        {values.map((value) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              label={formatValue(value)}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.cell, { flexBasis }, isSelected && { backgroundColor: accent.text }]}
            >
              <Text
                variant={isSelected ? 'headline' : 'body'}
                color={isSelected ? colors.onAccent : colors.text}
                maxFontSizeMultiplier={1.6}
              >
                {formatValue(value)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 14, paddingVertical: 4 },
  section: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.card, padding: 3 },
  cell: {
    flexGrow: 1,
    minHeight: SIZE.minTouchTarget,
    borderRadius: RADIUS.card - 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
