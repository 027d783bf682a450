import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { moveSubtask } from '@/domain/detail/subtasks';
import { getSubtasks } from '@/domain/subtask-index';
import { useCommit } from '@/shared/hooks/use-commit';
import { useStoreSelector } from '@/shared/hooks/use-services';
import { useTheme } from '@/shared/theme/theme';
import { GROUP_PADDING } from '@/shared/ui/Group';
import { Text } from '@/shared/ui/Text';
import type { Drafts } from './use-drafts';
import { NewSubtaskRow } from './NewSubtaskRow';
import { SubtaskRow } from './SubtaskRow';

/** More than a row's height, so that the new-subtask field stays visible when a row is added above it. */
const KEYBOARD_CLEARANCE = 72;
/** Enough for the tallest screen, so that the footer appears with the first frame. */
const INITIAL_ROW_COUNT = 25;
const CELL_ANIMATIONS = { opacity: 1 };

interface Props {
  todoId: string;
  drafts: Drafts;
  header: ReactNode;
  footer: ReactNode;
}

/** Leaves horizontal drags to a row's swipe and to the back swipe. */
function createPanGesture(): PanGesture {
  // The list needs a builder-API gesture, but the type name that it imports means the hook API's in Gesture Handler 3.
  return Gesture.Pan().activeOffsetY([-6, 6]).failOffsetX([-16, 16]) as unknown as PanGesture;
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_CLEARANCE} />;
}

/** The screen's one scroll view, so that a drag near its edge scrolls `header` and `footer` too. */
export function SubtaskList({ todoId, drafts, header, footer }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation('detail');
  const commit = useCommit();
  const subtasks = useStoreSelector(({ records }) => [...getSubtasks(records.subtasks, todoId)]);
  const doneCount = subtasks.filter(({ done }) => done).length;
  const [panGesture] = useState(createPanGesture);

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    const subtask = subtasks[from];
    if (subtask) commit((records, now) => moveSubtask(records, subtask.id, to, now.instant));
  }

  return (
    <ReorderableList
      data={subtasks}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <SubtaskRow subtask={item} index={index} subtaskCount={subtasks.length} drafts={drafts} />
      )}
      onReorder={handleReorder}
      panGesture={panGesture}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      initialNumToRender={INITIAL_ROW_COUNT}
      renderScrollComponent={renderScrollView}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 24 }]}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {subtasks.length > 0 && (
            <Text role="heading" variant="caption" color={colors.secondaryText} style={styles.caption}>
              {t('subtasks.progress', { doneCount, totalCount: subtasks.length })}
            </Text>
          )}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <NewSubtaskRow drafts={drafts} isFirstRow={subtasks.length === 0} />
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingTop: 4 },
  header: { gap: 20 },
  caption: { paddingHorizontal: GROUP_PADDING, paddingBottom: 7 },
  footer: { gap: 20 },
});
