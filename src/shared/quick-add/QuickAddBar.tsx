import { useContext, useEffect, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type TextInputInstance } from 'react-native';
import type { LineDefaults } from '@/domain/quick-add/chips';
import { editLine, EMPTY_LINE } from '@/domain/quick-add/line';
import type { TodoInput } from '@/domain/todos';
import { useTheme } from '@/shared/theme/theme';
import { FieldError } from '@/shared/ui/FieldError';
import { PILL_HIT_SLOP } from '@/shared/ui/Pill';
import { Chips } from './Chips';
import { QuickAddField } from './QuickAddField';
import { SavedLinesContext } from './saved-lines';
import { TagSuggestions } from './TagSuggestions';
import { useAddTodo } from './use-add-todo';
import { useLineInterpreter } from './use-line-interpreter';
import { useLineValidator } from './use-line-validator';

export interface QuickAddBarHandle {
  focusField(): void;
  replaceText(text: string): void;
}

interface Props {
  ref?: Ref<QuickAddBarHandle>;
  placeholder: string;
  defaults?: LineDefaults;
  /** Returns true if the user sees the new to-do on this screen. Otherwise a toast says where it went. */
  isVisible?: (input: TodoInput) => boolean;
  /** Keeps an unsubmitted line for the next time that the screen opens. */
  storageKey?: string;
  onAdd?: (todoId: string) => void;
  onBlur?: () => void;
}

/** The line's state stays in this component, so a keystroke re-renders no list row. */
export function QuickAddBar({
  ref,
  placeholder,
  defaults,
  isVisible = () => false,
  storageKey,
  onAdd,
  onBlur,
}: Props): ReactElement {
  const { colors } = useTheme();
  const interpretLine = useLineInterpreter(defaults);
  const validateLine = useLineValidator();
  const addTodo = useAddTodo(isVisible);
  const field = useRef<TextInputInstance>(null);
  const savedLines = useContext(SavedLinesContext);
  const [line, setLine] = useState(() => (storageKey && savedLines.get(storageKey)) || EMPTY_LINE);
  useEffect(() => {
    if (storageKey) savedLines.set(storageKey, line);
  }, [savedLines, storageKey, line]);
  // New text means a new field. `clear()` is dropped after a keystroke in the same frame, and can leave a Korean
  // syllable in composition.
  const [replacement, setReplacement] = useState({ count: 0, text: line.text });
  const [isFocused, setIsFocused] = useState(false);
  const [isSubmitRejected, setIsSubmitRejected] = useState(false);

  function changeText(text: string): void {
    setLine((current) => editLine(current, text));
    setIsSubmitRejected(false);
  }

  function replaceText(text: string): void {
    changeText(text);
    setReplacement(({ count }) => ({ count: count + 1, text }));
  }

  function finishAdd(todoId: string): void {
    replaceText('');
    onAdd?.(todoId);
  }

  /** `text` comes from the native field, which can be one keystroke ahead of `line`. */
  function submitLine(text: string): void {
    if (text.trim() === '') return field.current?.blur();
    const { input } = interpretLine(editLine(line, text));
    if (validateLine(text, input.title) === null) addTodo(input, finishAdd);
    else setIsSubmitRejected(true);
  }

  useImperativeHandle(ref, () => ({ focusField: () => field.current?.focus(), replaceText }));

  const { input, chips } = interpretLine(line);
  const hasText = line.text.trim() !== '';
  // An empty title is normal while the user types, so it is an error only after a submit.
  const error = isSubmitRejected || input.title !== '' ? validateLine(line.text, input.title) : null;
  const isActive = isFocused || hasText;

  return (
    <View style={[styles.bar, { borderTopColor: isActive ? colors.divider : colors.background }]}>
      {hasText && (
        <ScrollView
          keyboardShouldPersistTaps="always"
          alwaysBounceVertical={false}
          style={styles.chips}
          contentContainerStyle={styles.chipsContent}
        >
          <Chips line={line} chips={chips} onChangeLine={setLine} onPressPro={() => submitLine(line.text)} />
          <TagSuggestions text={line.text} cursorIndex={line.cursorIndex} onSelect={replaceText} />
        </ScrollView>
      )}
      {error !== null && <FieldError message={error} />}
      <QuickAddField
        key={replacement.count}
        ref={field}
        state={hasText ? 'filled' : isFocused ? 'empty' : 'idle'}
        defaultValue={replacement.text}
        autoFocus={replacement.count > 0}
        placeholder={placeholder}
        onChangeText={changeText}
        onSubmitEditing={(event) => submitLine(event.nativeEvent.text)}
        onPressAdd={() => submitLine(line.text)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 10, borderTopWidth: 1, paddingHorizontal: 16, paddingVertical: 10 },
  // The chips scroll past three lines, so they never push the field under the keyboard.
  chips: { flexGrow: 0, maxHeight: 128, marginVertical: -PILL_HIT_SLOP.top },
  chipsContent: { gap: 8, paddingVertical: PILL_HIT_SLOP.top },
});
