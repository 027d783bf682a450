import { useState, type ReactElement } from 'react';
import { isLive } from '@/domain/records';
import { useDeleteTodo } from '@/shared/hooks/use-delete-todo';
import { useStoreSelector } from '@/shared/hooks/use-services';
import type { StackScreenProps } from '@/shared/navigation/routes';
import { NavigationBar } from '@/shared/screen/NavigationBar';
import { Screen } from '@/shared/screen/Screen';
import { DeleteButton } from './DeleteButton';
import { DeletedState } from './DeletedState';
import { DiscardSheet } from './DiscardSheet';
import { DoneButton } from './DoneButton';
import { PropertyGroup } from './PropertyGroup';
import { ReminderBanner } from './ReminderBanner';
import { SubtaskList } from './SubtaskList';
import { TitleCard } from './TitleCard';
import { useDrafts } from './use-drafts';
import { useLeaveGuard } from './use-leave-guard';

export function DetailScreen({ navigation, route }: StackScreenProps<'Detail'>): ReactElement {
  const { todoId } = route.params;
  const deleteTodo = useDeleteTodo();
  const todo = useStoreSelector(({ records }) => records.todos.get(todoId));
  const drafts = useDrafts(todoId);
  const leaveGuard = useLeaveGuard(drafts);
  // A to-do that is deleted here stays on screen while the screen slides away.
  const [isDeletedHere, setIsDeletedHere] = useState(false);
  const isShown = todo !== undefined && (isLive(todo) || isDeletedHere);

  function saveAndBlur(): void {
    drafts.saveAll();
    drafts.setFocusedField(null);
  }

  function deleteAndLeave(): void {
    // Saved first, so that Undo brings the latest text back.
    drafts.saveAll();
    drafts.discardAll();
    setIsDeletedHere(true);
    deleteTodo(todoId);
    navigation.goBack();
  }

  return (
    <Screen variant="grouped">
      <NavigationBar accessory={isShown && drafts.isEditing && <DoneButton onPress={drafts.finishEditing} />} />
      {isShown ? (
        <SubtaskList
          todoId={todoId}
          drafts={drafts}
          header={<TitleCard todo={todo} drafts={drafts} />}
          footer={
            <>
              <PropertyGroup todo={todo} onOpenSheet={saveAndBlur} />
              <ReminderBanner todo={todo} />
              <DeleteButton onPress={deleteAndLeave} />
            </>
          }
        />
      ) : (
        <DeletedState todo={todo} drafts={drafts} />
      )}
      <DiscardSheet
        isOpen={leaveGuard.isAsking}
        isTodoDeleted={!isShown}
        onKeep={leaveGuard.cancelLeave}
        onDiscard={leaveGuard.confirmLeave}
      />
    </Screen>
  );
}
