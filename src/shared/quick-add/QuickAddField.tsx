import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS, SIZE } from '@/shared/theme/tokens';
import { Icon } from '@/shared/ui/Icon';
import { TextField } from '@/shared/ui/TextField';
import { Touchable } from '@/shared/ui/Touchable';

interface Props extends Omit<ComponentProps<typeof TextField>, 'label'> {
  /** `idle` shows the + icon; the others show the Add button. */
  state: 'idle' | 'empty' | 'filled';
  onPressAdd: () => void;
}

export function QuickAddField({ state, onPressAdd, ...fieldProps }: Props): ReactElement {
  const { colors, accent } = useTheme();
  const { t } = useTranslation('quickAdd');
  return (
    <View style={[styles.box, { backgroundColor: colors.field }]}>
      <TextField
        label={t('fieldLabel')}
        returnKeyType="done"
        submitBehavior="submit"
        style={[styles.field, state === 'idle' && styles.idleField]}
        {...fieldProps}
      />
      {state === 'idle' ? (
        <View style={styles.plus}>
          <Icon name="add" color={accent.fill} />
        </View>
      ) : (
        <Touchable label={t('submit')} onPress={onPressAdd} disabled={state === 'empty'} style={styles.addButton}>
          <View style={[styles.addCircle, { backgroundColor: accent.fill }]}>
            <Icon name="arrowUpward" color={colors.onAccent} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill },
  field: { flex: 1, minHeight: SIZE.quickAddField, paddingLeft: 16 },
  idleField: { paddingLeft: 46, paddingRight: 16 },
  plus: { position: 'absolute', left: 16, pointerEvents: 'none' },
  addButton: { width: SIZE.quickAddField, height: SIZE.quickAddField, padding: 6 },
  addCircle: { flex: 1, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
