import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { suggestTags } from '@/domain/quick-add/tag-suggestions';
import { getTagIndex } from '@/domain/tags';
import { useStoreSelector } from '@/shared/hooks/use-services';
import { useTheme } from '@/shared/theme/theme';
import { Pill, PILL_HIT_SLOP } from '@/shared/ui/Pill';

interface Props {
  text: string;
  cursorIndex: number;
  onSelect: (text: string) => void;
}

export function TagSuggestions({ text, cursorIndex, onSelect }: Props): ReactElement | null {
  const { colors, getAccent } = useTheme();
  const { t } = useTranslation('quickAdd');
  const tags = useStoreSelector(({ records }) => getTagIndex(records.tags).tags);
  const suggestions = suggestTags(text, cursorIndex, tags);
  if (suggestions.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {suggestions.map((suggestion) => (
        <Pill
          key={suggestion.tag.id}
          text={`#${suggestion.tag.name}`}
          label={t('suggestedTag', { name: suggestion.tag.name })}
          palette={{ text: getAccent(suggestion.tag.colorIndex).text, tint: colors.field }}
          onPress={() => onSelect(suggestion.text)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginVertical: -PILL_HIT_SLOP.top },
  content: { gap: 7, paddingVertical: PILL_HIT_SLOP.top },
});
