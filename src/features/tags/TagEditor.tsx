import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTagList } from '@/domain/lists';
import { MAX_TAG_NAME_LENGTH, type Tag } from '@/domain/records';
import { getTagKey, normalizeTagName, validateTagName } from '@/domain/tag-name';
import { deleteTag, editTag, getTagIndex, mergeTags } from '@/domain/tags';
import { useCommit } from '@/shared/hooks/use-commit';
import { useServices } from '@/shared/hooks/use-services';
import { useTheme } from '@/shared/theme/theme';
import { Banner } from '@/shared/ui/Banner';
import { BoxedField } from '@/shared/ui/BoxedField';
import { Button } from '@/shared/ui/Button';
import { ColorPicker } from '@/shared/ui/ColorPicker';
import { Text } from '@/shared/ui/Text';

interface Props {
  tag: Tag;
  onSaved: () => void;
  /** Called after the tag is deleted or merged into another. */
  onRemoved: () => void;
}

export function TagEditor({ tag, onSaved, onRemoved }: Props): ReactElement {
  const { colors, getAccent } = useTheme();
  const { t } = useTranslation(['tags', 'common']);
  const { store } = useServices();
  const commit = useCommit();
  // Read once, so that the sheet does not change while it slides away after a delete.
  const [initialRecords] = useState(store.getState().records);
  const [text, setText] = useState(tag.name);
  const [colorIndex, setColorIndex] = useState(tag.colorIndex);

  const name = normalizeTagName(text);
  const error = validateTagName(name);
  const isRenamed = getTagKey(name) !== getTagKey(tag.name);
  const mergeTarget = isRenamed ? getTagIndex(initialRecords.tags).byKey.get(getTagKey(name)) : undefined;
  const keptCount = getTagList(initialRecords, tag, new Set()).open.length;

  function saveTag(): void {
    // Only the changed fields are written, so that an edit from another device stays.
    const fields = { ...(name !== tag.name && { name }), ...(colorIndex !== tag.colorIndex && { colorIndex }) };
    if (Object.keys(fields).length > 0) commit((records, now) => editTag(records, tag.id, fields, now.instant));
    onSaved();
  }

  function mergeTag(target: Tag): void {
    commit((records, now) => mergeTags(records, tag.id, target.id, now.instant), t('merged', { name: target.name }));
    onRemoved();
  }

  function removeTag(): void {
    commit((records, now) => deleteTag(records, tag.id, now.instant), t('deleted', { name: tag.name }));
    onRemoved();
  }

  return (
    <>
      <BoxedField
        icon="tag"
        iconColor={getAccent(colorIndex).text}
        label={t('name')}
        placeholder={t('name')}
        defaultValue={tag.name}
        error={error && t(`nameError.${error}`, { limit: MAX_TAG_NAME_LENGTH })}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setText}
        onSubmitEditing={error || mergeTarget ? undefined : saveTag}
      />
      {mergeTarget ? (
        <>
          <Banner tone="info" icon="info" message={t('mergeNotice', { name: mergeTarget.name })} />
          <Button label={t('merge', { name: mergeTarget.name })} onPress={() => mergeTag(mergeTarget)} />
        </>
      ) : (
        <>
          <ColorPicker label={t('color')} selectedIndex={colorIndex} onSelect={setColorIndex} />
          <Button label={t('common:save')} state={error ? 'disabled' : 'enabled'} onPress={saveTag} />
        </>
      )}
      <View>
        <Button variant="destructiveLink" label={t('delete')} onPress={removeTag} />
        {keptCount > 0 && (
          <Text variant="caption" color={colors.secondaryText} style={styles.note}>
            {t('keptTodos', { count: keptCount })}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
});
