import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countOpenTodos, getTagList } from '@/domain/lists';
import type { Tag } from '@/domain/records';
import { getTagKey } from '@/domain/tag-name';
import { getTagIndex } from '@/domain/tags';
import { useStoreSelector } from '@/shared/hooks/use-services';
import type { StackScreenProps } from '@/shared/navigation/routes';
import { QuickAddBar, type QuickAddBarHandle } from '@/shared/quick-add/QuickAddBar';
import { useFocusRequest } from '@/shared/quick-add/use-focus-request';
import { CenteredContent } from '@/shared/screen/CenteredContent';
import { LargeTitle } from '@/shared/screen/LargeTitle';
import { MAX_BAR_FONT_SCALE, NavigationBar } from '@/shared/screen/NavigationBar';
import { Screen } from '@/shared/screen/Screen';
import { useTheme } from '@/shared/theme/theme';
import { TodoList, type Section } from '@/shared/todo-list/TodoList';
import { usePausedIds } from '@/shared/todo-list/use-paused-ids';
import { EmptyState } from '@/shared/ui/EmptyState';
import { IconButton } from '@/shared/ui/IconButton';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { TagEditor } from './TagEditor';

export function TagListScreen({ route, navigation }: StackScreenProps<'TagList'>): ReactElement {
  const { t } = useTranslation('tags');
  const tag = useStoreSelector(({ records }) => getTagIndex(records.tags).byId.get(route.params.tagId));
  if (tag) return <TagList tag={tag} onRemoved={navigation.goBack} />;
  return (
    <Screen>
      <NavigationBar />
      <CenteredContent>
        <EmptyState icon="sellFill" title={t('deletedTag.title')} message={t('deletedTag.message')} />
      </CenteredContent>
    </Screen>
  );
}

function TagList({ tag, onRemoved }: { tag: Tag; onRemoved: () => void }): ReactElement {
  const palette = useTheme().getAccent(tag.colorIndex);
  const { t } = useTranslation(['tags', 'lists', 'quickAdd']);
  const records = useStoreSelector((state) => state.records);
  const { pausedIds, pauseRow } = usePausedIds();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const [addedTodoId, setAddedTodoId] = useState<string>();
  const bar = useRef<QuickAddBarHandle>(null);
  useFocusRequest(bar);

  const { open, completed } = getTagList(records, tag, pausedIds);
  const sections: Section[] = [
    { key: 'open', todos: open, showsDates: true },
    {
      key: 'completed',
      header: { title: t('lists:completed'), subtitle: String(completed.length), tone: 'secondaryText' },
      todos: completed,
      showsDates: true,
    },
  ];
  const title = (
    <>
      <Text variant="largeTitle" color={palette.fill} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        #
      </Text>
      {tag.name}
    </>
  );

  return (
    <Screen
      footer={
        <QuickAddBar
          ref={bar}
          placeholder={t('quickAdd:placeholder.tagList', { name: tag.name })}
          onAdd={setAddedTodoId}
          storageKey={tag.id}
          defaults={{ tagName: tag.name }}
          isVisible={(input) => input.tags.map(getTagKey).includes(getTagKey(tag.name))}
        />
      }
    >
      <NavigationBar
        accessory={<IconButton variant="plain" icon="edit" label={t('edit')} onPress={() => setIsEditorOpen(true)} />}
      />
      <LargeTitle title={title} subtitle={t('openCount', { openCount: countOpenTodos(open) })} />
      {open.length + completed.length === 0 ? (
        <CenteredContent>
          <EmptyState icon="tag" palette={palette} title={t('emptyList.title')} message={t('emptyList.message')} />
        </CenteredContent>
      ) : (
        <TodoList
          sections={sections}
          pausedIds={pausedIds}
          pauseRow={pauseRow}
          addedTodoId={addedTodoId}
          hiddenTagId={tag.id}
        />
      )}
      <Sheet isOpen={isEditorOpen} title={t('edit')} onClose={() => setIsEditorOpen(false)}>
        <TagEditor tag={tag} onSaved={() => setIsEditorOpen(false)} onRemoved={onRemoved} />
      </Sheet>
    </Screen>
  );
}
