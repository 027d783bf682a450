import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Field } from '@/domain/detail/drafts';
import { FieldError } from '@/shared/ui/FieldError';
import { TextField } from '@/shared/ui/TextField';
import type { Drafts } from './use-drafts';

interface Props extends ComponentProps<typeof TextField> {
  field: Field;
  storedText: string;
  drafts: Drafts;
  savesOnBlur?: boolean;
}

/** Shows the field's draft with its error, or else follows `storedText`. */
export function DraftField({ field, storedText, drafts, savesOnBlur = true, ...props }: Props): ReactElement {
  const draft = drafts.getDraft(field);
  const text = draft?.line.text ?? storedText;
  const error = drafts.getError(field);

  // The input is uncontrolled, so text that the user did not type needs a new input.
  const [input, setInput] = useState({ key: 0, defaultValue: text, text });
  if (text !== input.text) setInput(draft ? { ...input, text } : { key: input.key + 1, defaultValue: text, text });

  function handleBlur(): void {
    drafts.releaseFocus(field);
    if (savesOnBlur) drafts.submitDraft(field);
  }

  return (
    <View>
      <TextField
        key={input.key}
        defaultValue={input.defaultValue}
        autoFocus={drafts.isFocused(field)}
        scrollEnabled={false}
        onChangeText={(typedText) => drafts.changeText(field, storedText, typedText)}
        onFocus={() => drafts.setFocusedField(field)}
        onBlur={handleBlur}
        {...props}
      />
      {error !== null && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: 10 },
});
