/** react-native-web ignores `submitBehavior="submit"` and blurs a single-line field on Enter, which the phone does not. */
export function keepFocusOnSubmit(): void {
  function handleKeyDown({ key, target }: KeyboardEvent): void {
    if (key !== 'Enter' || !(target instanceof HTMLInputElement) || target.value === '') return;
    // The library calls `blur` from a zero-delay timer, so the method is disabled until after that timer.
    target.blur = () => undefined;
    setTimeout(() => setTimeout(() => Reflect.deleteProperty(target, 'blur')));
  }
  document.addEventListener('keydown', handleKeyDown, { capture: true });
}
