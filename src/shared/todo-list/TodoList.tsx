import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { PausedIds } from '@/domain/lists';
import type { Todo } from '@/domain/records';
import { useScrollEdge } from '@/shared/screen/use-scroll-edge';
import { closeOpenRow } from '@/shared/ui/SwipeRow';
import { AnimatedCell, CellAnimationContext, useCellAnimation } from './AnimatedCell';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';
import { TodoRow } from './TodoRow';
import { useRowActions } from './use-row-actions';

export interface Section {
  key: string;
  header?: SectionHeaderProps;
  todos: readonly Todo[];
  /** Set where the header does not name the rows' date. */
  showsDates?: boolean;
}

type Item =
  | { type: 'header'; key: string; header: SectionHeaderProps }
  | { type: 'todo'; key: string; todo: Todo; showsDate: boolean };

interface Props {
  /** An empty section is left out. */
  sections: Section[];
  pausedIds: PausedIds;
  pauseRow: (todoId: string) => void;
  hiddenTagId?: string;
  /** The list scrolls to this to-do when the id changes. */
  addedTodoId?: string;
  header?: ReactElement | null;
}

export function TodoList({ sections, pausedIds, pauseRow, hiddenTagId, addedTodoId, header }: Props): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  const scrollEdge = useScrollEdge();
  const cellAnimation = useCellAnimation();
  const actions = useRowActions(pauseRow, cellAnimation.enable);

  const items = sections.flatMap(createItems);

  const revealRow = useEffectEvent((todoId: string) => {
    const index = items.findIndex((item) => item.key === todoId);
    if (index === -1 || !list.current) return;
    // The first and last visible rows can be mostly hidden.
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    if (index <= startIndex || index >= endIndex)
      void list.current.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  });
  useEffect(() => {
    if (addedTodoId) revealRow(addedTodoId);
  }, [addedTodoId]);

  function handleDragStart(): void {
    cellAnimation.disable();
    closeOpenRow();
    Keyboard.dismiss();
  }

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item.type === 'header') return <SectionHeader {...item.header} />;
    return (
      <TodoRow
        todo={item.todo}
        isPaused={pausedIds.has(item.key)}
        showsDate={item.showsDate}
        hiddenTagId={hiddenTagId}
        actions={actions}
      />
    );
  }

  return (
    <CellAnimationContext value={cellAnimation.isEnabled}>
      <FlashList
        ref={list}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        CellRendererComponent={AnimatedCell}
        ListHeaderComponent={header}
        onScrollBeginDrag={handleDragStart}
        {...scrollEdge}
        // The default would scroll after the first visible row when that row moves to Completed.
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </CellAnimationContext>
  );
}

const FIXED_SCROLL_OFFSET = { disabled: true };
const getItemKey = (item: Item): string => item.key;
const getItemType = (item: Item): string => item.type;

function createItems({ key, header, todos, showsDates = false }: Section): Item[] {
  if (todos.length === 0) return [];
  const visibleTodos = header?.disclosure?.isExpanded === false ? [] : todos;
  const rows = visibleTodos.map((todo): Item => ({ type: 'todo', key: todo.id, todo, showsDate: showsDates }));
  return header ? [{ type: 'header', key, header }, ...rows] : rows;
}

const styles = StyleSheet.create({
  // Leaves room to scroll the last row above a toast.
  content: { paddingBottom: 56 },
});
