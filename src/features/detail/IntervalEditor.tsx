import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseInterval } from '@/domain/detail/repeat-options';
import { MAX_REPEAT_INTERVAL, MIN_REPEAT_INTERVAL } from '@/domain/repeat';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS, SIZE } from '@/shared/theme/tokens';
import { Icon } from '@/shared/ui/Icon';
import { TextField } from '@/shared/ui/TextField';
import { Touchable } from '@/shared/ui/Touchable';
import { RepeatEditor, type RepeatEditorProps } from './RepeatEditor';

interface Props extends RepeatEditorProps {
  initialInterval: number;
}

/** A stepper whose number can also be typed, since an interval can be as long as a year. */
export function IntervalEditor({ initialInterval, ...props }: Props): ReactElement {
  const { colors, accent } = useTheme();
  const { t } = useTranslation('detail');
  const [interval, setIntervalDays] = useState<number | null>(initialInterval);
  // The field is uncontrolled, so a step needs a new field.
  const [replacement, setReplacement] = useState({ count: 0, text: String(initialInterval) });

  function renderStepButton(step: -1 | 1): ReactElement {
    const nextInterval = interval === null ? initialInterval : interval + step;
    const isInRange = nextInterval >= MIN_REPEAT_INTERVAL && nextInterval <= MAX_REPEAT_INTERVAL;

    function applyStep(): void {
      setIntervalDays(nextInterval);
      setReplacement(({ count }) => ({ count: count + 1, text: String(nextInterval) }));
    }

    return (
      <Touchable
        label={t(step < 0 ? 'repeat.fewerDays' : 'repeat.moreDays')}
        disabled={!isInRange}
        onPress={applyStep}
        style={styles.stepButton}
      >
        <Icon name={step < 0 ? 'remove' : 'add'} size={26} color={isInRange ? accent.text : colors.control} />
      </Touchable>
    );
  }

  return (
    <RepeatEditor
      repeat={interval === null ? null : { kind: 'everyNDays', interval }}
      invalidMessage={t('repeat.invalidInterval', { min: MIN_REPEAT_INTERVAL, max: MAX_REPEAT_INTERVAL })}
      {...props}
    >
      <View style={[styles.stepper, { backgroundColor: colors.field }]}>
        {renderStepButton(-1)}
        <TextField
          key={replacement.count}
          defaultValue={replacement.text}
          label={t('repeat.dayCount')}
          variant="title"
          inputMode="numeric"
          selectTextOnFocus
          onChangeText={(text) => setIntervalDays(parseInterval(text))}
          style={styles.field}
        />
        {renderStepButton(1)}
      </View>
    </RepeatEditor>
  );
}

const styles = StyleSheet.create({
  stepper: { minHeight: SIZE.button, flexDirection: 'row', borderRadius: RADIUS.card },
  stepButton: { width: 72, alignItems: 'center', justifyContent: 'center' },
  field: { flex: 1, textAlign: 'center' },
});
