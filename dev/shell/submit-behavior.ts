/** react-native-web ignores `submitBehavior`, so the preview makes Enter act as Return does on the phone. */
export function emulateSubmitBehavior(): void {
  document.addEventListener('keydown', handleKeyDown, { capture: true });
}

function handleKeyDown(event: KeyboardEvent): void {
  const { target } = event;
  if (event.key !== 'Enter' || event.isComposing) return;
  if (target instanceof HTMLInputElement && target.value !== '') {
    // The library calls `blur` from a zero-delay timer, so the method is disabled until after that timer.
    target.blur = () => undefined;
    setTimeout(() => setTimeout(() => Reflect.deleteProperty(target, 'blur')));
  } else if (target instanceof HTMLTextAreaElement && target.enterKeyHint === 'done') {
    event.preventDefault();
    target.blur();
  }
}
