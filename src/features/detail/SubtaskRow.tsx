import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import type { Field } from '@/domain/detail/drafts';
import { deleteSubtask, moveSubtask, setSubtaskDone } from '@/domain/detail/subtasks';
import type { Subtask } from '@/domain/records';
import { useCommit } from '@/shared/hooks/use-commit';
import { useServices } from '@/shared/hooks/use-services';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS, SIZE } from '@/shared/theme/tokens';
import { Checkbox, CHECKBOX_PADDING } from '@/shared/ui/Checkbox';
import { Divider } from '@/shared/ui/Divider';
import { GROUP_PADDING } from '@/shared/ui/Group';
import { Icon } from '@/shared/ui/Icon';
import { StrikethroughText } from '@/shared/ui/StrikethroughText';
import { getAccessibilityActionProps, SwipeRow, type SwipeAction } from '@/shared/ui/SwipeRow';
import { Touchable } from '@/shared/ui/Touchable';
import { useCheckAnimation } from '@/shared/ui/use-check-animation';
import type { Drafts } from './use-drafts';
import { DraftField } from './DraftField';

interface Props {
  subtask: Subtask;
  index: number;
  subtaskCount: number;
  drafts: Drafts;
}

export function SubtaskRow({ subtask, index, subtaskCount, drafts }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation(['detail', 'common']);
  const { haptics } = useServices();
  const commit = useCommit();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const isAnimating = useCheckAnimation(subtask.id, subtask.done);
  const field: Field = { kind: 'subtask', subtaskId: subtask.id };
  const isRenaming = drafts.isFocused(field) || drafts.getDraft(field) !== undefined;

  function removeSubtask(): void {
    drafts.submitDraft(field);
    drafts.discardDraft(field);
    drafts.releaseFocus(field);
    commit((records, now) => deleteSubtask(records, subtask.id, now.instant), t('subtasks.deleted'));
  }

  function moveToIndex(targetIndex: number): void {
    commit((records, now) => moveSubtask(records, subtask.id, targetIndex, now.instant));
    AccessibilityInfo.announceForAccessibility(
      t('subtasks.moved', { position: targetIndex + 1, totalCount: subtaskCount }),
    );
  }

  function liftRow(): void {
    haptics.playLightImpact();
    startDrag();
  }

  const deleteAction: SwipeAction = {
    label: t('common:delete'),
    icon: 'delete',
    tone: 'danger',
    onPress: removeSubtask,
  };
  const accessibilityActions = [
    ...(index > 0 ? [{ label: t('subtasks.moveUp'), onPress: () => moveToIndex(index - 1) }] : []),
    ...(index < subtaskCount - 1 ? [{ label: t('subtasks.moveDown'), onPress: () => moveToIndex(index + 1) }] : []),
    deleteAction,
  ];

  return (
    <View style={[{ backgroundColor: colors.card }, index === 0 && styles.firstRow, isDragged && styles.draggedRow]}>
      <SwipeRow itemId={subtask.id} actions={[deleteAction]}>
        <View style={[styles.row, { backgroundColor: isDragged ? colors.divider : colors.card }]}>
          <Checkbox
            label={subtask.title}
            isChecked={subtask.done}
            isAnimating={isAnimating}
            onChange={(done) => commit((records, now) => setSubtaskDone(records, subtask.id, done, now.instant))}
          />
          <View style={[styles.body, subtaskCount === 1 && styles.bodyWithoutHandle]}>
            {isRenaming ? (
              <DraftField
                field={field}
                storedText={subtask.title}
                drafts={drafts}
                label={t('subtasks.name')}
                multiline
                returnKeyType="done"
                submitBehavior="blurAndSubmit"
                style={styles.title}
              />
            ) : (
              <Touchable
                label={subtask.title}
                accessibilityHint={t('subtasks.renameHint')}
                onPress={() => drafts.setFocusedField(field)}
                style={styles.title}
                {...getAccessibilityActionProps(accessibilityActions)}
              >
                <StrikethroughText text={subtask.title} isStruck={subtask.done} isAnimating={isAnimating} />
              </Touchable>
            )}
          </View>
          {subtaskCount > 1 && (
            // VoiceOver moves a row through the actions of its title.
            <Pressable aria-hidden tabIndex={-1} testID="drag-handle" onPressIn={liftRow} style={styles.handle}>
              <Icon name="dragHandle" size={20} color={colors.control} />
            </Pressable>
          )}
        </View>
      </SwipeRow>
      <Divider leftInset={GROUP_PADDING} />
    </View>
  );
}

const styles = StyleSheet.create({
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, overflow: 'hidden' },
  draggedRow: { borderRadius: RADIUS.card, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    gap: 2,
    paddingLeft: GROUP_PADDING - CHECKBOX_PADDING,
    paddingRight: 2,
    paddingVertical: 1,
  },
  body: { flex: 1 },
  bodyWithoutHandle: { paddingRight: GROUP_PADDING },
  title: { minHeight: SIZE.minTouchTarget, paddingTop: 10, paddingBottom: 11 },
  handle: { width: SIZE.minTouchTarget, alignItems: 'center', justifyContent: 'center' },
});
