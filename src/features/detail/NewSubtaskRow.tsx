import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Field } from '@/domain/detail/drafts';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS, SIZE } from '@/shared/theme/tokens';
import { GROUP_PADDING } from '@/shared/ui/Group';
import { Icon } from '@/shared/ui/Icon';
import type { Drafts } from './use-drafts';
import { DraftField } from './DraftField';

const NEW_SUBTASK: Field = { kind: 'newSubtask' };
const TEXT_INSET = 52;

/** The last row of the subtask card. Return adds a subtask and keeps the keyboard; on an empty field it ends. */
export function NewSubtaskRow({ drafts, isFirstRow }: { drafts: Drafts; isFirstRow: boolean }): ReactElement {
  const { colors, accent } = useTheme();
  const { t } = useTranslation('detail');
  const isFocused = drafts.isFocused(NEW_SUBTASK);

  function submitText(): void {
    if (drafts.getDraft(NEW_SUBTASK)?.line.text.trim()) drafts.submitDraft(NEW_SUBTASK);
    else drafts.finishEditing();
  }

  return (
    <View style={[styles.row, isFirstRow && styles.firstRow, { backgroundColor: colors.card }]}>
      <DraftField
        field={NEW_SUBTASK}
        storedText=""
        drafts={drafts}
        label={t('subtasks.add')}
        placeholder={t('subtasks.add')}
        placeholderTextColor={isFocused ? colors.secondaryText : accent.text}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={submitText}
        style={styles.field}
      />
      <View style={styles.icon}>
        <Icon name="add" size={SIZE.checkbox} color={accent.text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    paddingLeft: TEXT_INSET,
    paddingRight: GROUP_PADDING,
  },
  firstRow: { borderRadius: RADIUS.card, marginTop: 20 },
  // The field extends under the icon, so a tap on the icon focuses it.
  field: { minHeight: 48, marginLeft: -TEXT_INSET, paddingLeft: TEXT_INSET },
  icon: { position: 'absolute', top: 12, left: GROUP_PADDING, pointerEvents: 'none' },
});
