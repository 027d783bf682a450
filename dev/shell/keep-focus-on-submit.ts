/** react-native-web ignores `submitBehavior="submit"` and blurs a single-line field on Enter, which the phone does not. */
export function keepFocusOnSubmit(): void {
  function handleKeyDown({ key, target }: KeyboardEvent): void {
    if (key !== 'Enter' || !(target instanceof HTMLInputElement) || target.value === '') return;
    const restoreFocus = (event: FocusEvent): void => {
      if (event.relatedTarget === null) target.focus();
    };
    target.addEventListener('blur', restoreFocus, { once: true });
    setTimeout(() => setTimeout(() => target.removeEventListener('blur', restoreFocus)));
  }
  document.addEventListener('keydown', handleKeyDown, { capture: true });
}
