import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countOpenTodosByTag } from '@/domain/lists';
import type { Tag } from '@/domain/records';
import { useServices, useStoreSelector, useToday } from '@/shared/hooks/use-services';
import { ExampleLine } from '@/shared/quick-add/ExampleLine';
import { QuickAddBar, type QuickAddBarHandle } from '@/shared/quick-add/QuickAddBar';
import { CenteredContent } from '@/shared/screen/CenteredContent';
import { Screen } from '@/shared/screen/Screen';
import { TabHeader } from '@/shared/screen/TabHeader';
import { useScrollEdge } from '@/shared/screen/use-scroll-edge';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Sheet } from '@/shared/ui/Sheet';
import { TagEditor } from './TagEditor';
import { TagRow } from './TagRow';

export function TagsScreen(): ReactElement {
  const { haptics } = useServices();
  const { t } = useTranslation(['tags', 'common', 'quickAdd']);
  const navigation = useNavigation();
  const rows = [
    ...countOpenTodosByTag(
      useStoreSelector((state) => state.records),
      useToday(),
    ),
  ];
  const scrollEdge = useScrollEdge();
  const bar = useRef<QuickAddBarHandle>(null);
  const [editedTag, setEditedTag] = useState<Tag | null>(null);
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  const openTagList = useCallback((tag: Tag) => navigation.navigate('TagList', { tagId: tag.id }), [navigation]);
  const openEditor = useCallback(
    (tag: Tag) => {
      haptics.playLightImpact();
      setEditedTag(tag);
      setIsEditorOpen(true);
    },
    [haptics],
  );
  const closeEditor = (): void => setIsEditorOpen(false);

  return (
    <Screen footer={<QuickAddBar ref={bar} placeholder={t('quickAdd:placeholder.tags')} />}>
      <TabHeader title={t('common:screen.tags')} subtitle={t('tagCount', { count: rows.length })} />
      {rows.length === 0 ? (
        <CenteredContent>
          <EmptyState icon="sellFill" title={t('empty.title')} message={t('empty.message')}>
            <ExampleLine text={t('empty.example')} bar={bar} />
          </EmptyState>
        </CenteredContent>
      ) : (
        <FlashList
          {...scrollEdge}
          data={rows}
          keyExtractor={([tag]) => tag.id}
          renderItem={({ item: [tag, openCount] }) => (
            <TagRow tag={tag} openCount={openCount} onOpen={openTagList} onEdit={openEditor} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
      <Sheet isOpen={isEditorOpen} title={t('edit')} onClose={closeEditor}>
        {editedTag && <TagEditor key={editedTag.id} tag={editedTag} onSaved={closeEditor} onRemoved={closeEditor} />}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 10, paddingBottom: 56 },
});
