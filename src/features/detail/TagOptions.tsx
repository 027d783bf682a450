import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { applyDetailEdit, removeTag } from '@/domain/detail/todo-edits';
import { MAX_TAG_NAME_LENGTH, type Tag, type Todo } from '@/domain/records';
import { getTagKey, normalizeTagName, validateTagName } from '@/domain/tag-name';
import { getTagIndex, hasTag } from '@/domain/tags';
import { useCommit } from '@/shared/hooks/use-commit';
import { useStoreSelector } from '@/shared/hooks/use-services';
import { useTheme } from '@/shared/theme/theme';
import { SIZE } from '@/shared/theme/tokens';
import { BoxedField } from '@/shared/ui/BoxedField';
import { Button } from '@/shared/ui/Button';
import { DividedList } from '@/shared/ui/DividedList';
import { Explanation } from '@/shared/ui/Explanation';
import { Icon } from '@/shared/ui/Icon';
import { OptionRow } from '@/shared/ui/OptionRow';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

export function TagOptions({ todo, onDone }: { todo: Todo; onDone: () => void }): ReactElement {
  const { accent, getAccent } = useTheme();
  const { t } = useTranslation(['detail', 'tags', 'common']);
  const commit = useCommit();
  const tagIndex = useStoreSelector(({ records }) => getTagIndex(records.tags));
  const [text, setText] = useState('');
  // The field is uncontrolled, so clearing it needs a new field.
  const [clearCount, setClearCount] = useState(0);

  const name = normalizeTagName(text);
  const error = name === '' ? null : validateTagName(name);
  const isNameValid = name !== '' && error === null;
  const matchingTags = tagIndex.tags.filter((tag) => getTagKey(tag.name).includes(getTagKey(name)));

  function addTag(tagName: string): void {
    commit((records, now) => applyDetailEdit(records, todo.id, { addedTags: [tagName] }, now.instant));
    if (text === '') return;
    setText('');
    setClearCount(clearCount + 1);
  }

  function toggleTag(tag: Tag): void {
    if (hasTag(tagIndex, todo, tag)) commit((records, now) => removeTag(records, todo.id, tag.id, now.instant));
    else addTag(tag.name);
  }

  function submitName(): void {
    if (isNameValid) addTag(name);
    else if (name === '') onDone();
  }

  return (
    <>
      <BoxedField
        key={clearCount}
        icon="tag"
        label={t('tags.fieldLabel')}
        placeholder={t('tags.fieldLabel')}
        error={error && t(`tags:nameError.${error}`, { limit: MAX_TAG_NAME_LENGTH })}
        autoFocus={clearCount > 0}
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      <DividedList>
        {isNameValid && !tagIndex.byKey.has(getTagKey(name)) && (
          <Touchable label={t('tags.create', { name })} onPress={() => addTag(name)} style={styles.createRow}>
            <Icon name="add" color={accent.text} />
            <Text color={accent.text} style={styles.createText}>
              {t('tags.create', { name })}
            </Text>
          </Touchable>
        )}
        {matchingTags.map((tag) => (
          <OptionRow
            key={tag.id}
            role="checkbox"
            title={tag.name}
            leading={<Icon name="tag" color={getAccent(tag.colorIndex).fill} />}
            isSelected={hasTag(tagIndex, todo, tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </DividedList>
      {name === '' && tagIndex.tags.length === 0 && <Explanation>{t('tags.empty')}</Explanation>}
      {name === '' && <Button variant="secondary" label={t('common:done')} onPress={onDone} />}
    </>
  );
}

const styles = StyleSheet.create({
  createRow: { minHeight: SIZE.settingsRow, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  createText: { flex: 1 },
});
