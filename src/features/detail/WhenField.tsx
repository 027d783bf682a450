import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissRepeat, interpretLineEdit } from '@/domain/detail/reparse';
import type { DetailEdit } from '@/domain/detail/todo-edits';
import { editLine, EMPTY_LINE } from '@/domain/quick-add/line';
import { useRepeatPaywall } from '@/shared/hooks/use-repeat-paywall';
import { Chips } from '@/shared/quick-add/Chips';
import { BoxedField } from '@/shared/ui/BoxedField';
import { Button } from '@/shared/ui/Button';
import { useReparseContext } from './use-reparse-context';

interface Props {
  todoId: string;
  onSubmit: (edit: DetailEdit) => void;
  /** Shown below the field until the line has chips of its own. */
  children: ReactNode;
}

/** Reads a date, time or repeat with the quick-add parser. What the chips show is what a submit sets. */
export function WhenField({ todoId, onSubmit, children }: Props): ReactElement {
  const { t } = useTranslation('detail');
  const { requestRepeat } = useRepeatPaywall();
  const getContext = useReparseContext(todoId);
  const [line, setLine] = useState(EMPTY_LINE);
  const [isRejected, setIsRejected] = useState(false);
  const { chips } = interpretLineEdit(line, getContext());

  function changeText(text: string): void {
    setLine((current) => editLine(current, text));
    setIsRejected(false);
  }

  /** `text` comes from the native field, which can be one keystroke ahead of `line`. */
  function submitText(text: string): void {
    const submittedLine = editLine(line, text);
    const { edit, chips: submittedChips } = interpretLineEdit(submittedLine, getContext());
    if (text.trim() !== '' && Object.keys(edit).length === 0) return setIsRejected(true);
    requestRepeat(edit.repeat, {
      onAllowed: () => onSubmit(edit),
      onSaveWithoutRepeat() {
        const rest = interpretLineEdit(dismissRepeat(submittedLine, submittedChips), getContext());
        onSubmit({ ...rest.edit, repeat: undefined });
      },
    });
  }

  return (
    <>
      <BoxedField
        icon="edit"
        label={t('when.fieldLabel')}
        placeholder={t('when.placeholder')}
        error={isRejected ? t('when.notUnderstood') : null}
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={(event) => submitText(event.nativeEvent.text)}
      />
      {chips.length === 0 ? (
        children
      ) : (
        <>
          <Chips line={line} chips={chips} onChangeLine={setLine} onPressPro={() => submitText(line.text)} />
          <Button label={t('when.apply')} onPress={() => submitText(line.text)} />
        </>
      )}
    </>
  );
}
