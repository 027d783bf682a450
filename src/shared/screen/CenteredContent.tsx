import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet } from 'react-native';

/** Centres an empty or error state. It scrolls when space is short, and a tap or drag dismisses the keyboard. */
export function CenteredContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={Keyboard.dismiss} style={[styles.content, styles.centered]}>
        {children}
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  centered: { justifyContent: 'center' },
});
