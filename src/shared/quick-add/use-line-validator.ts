import { useTranslation } from 'react-i18next';
import { MAX_LINE_LENGTH } from '@/domain/parser';
import { countCharacters, MAX_TODO_TITLE_LENGTH } from '@/domain/records';
import { validateTitle } from '@/domain/todos';

/** Returns a function that says why a line with the parsed `title` cannot be saved, or null if it can. */
export function useLineValidator(): (text: string, title: string) => string | null {
  const { t } = useTranslation('quickAdd');
  return (text, title) => {
    if (text.length > MAX_LINE_LENGTH) return t('error.lineTooLong', { limit: MAX_LINE_LENGTH });
    const error = validateTitle(title);
    return error && t(`error.${error}`, { limit: MAX_TODO_TITLE_LENGTH, length: countCharacters(title) });
  };
}
