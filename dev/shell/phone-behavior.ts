// What the phone does and react-native-web does not.
import { AccessibilityInfo } from 'react-native';

const MIN_DRAG_DISTANCE = 10;

export function emulatePhoneBehavior(): void {
  document.addEventListener('keydown', emulateSubmitBehavior, { capture: true });
  cancelClicksAfterDrags();
  // Only VoiceOver receives these events.
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });
}

function emulateSubmitBehavior(event: KeyboardEvent): void {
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

/** A mouse drag ends in a click, which would press the row that was swiped. */
function cancelClicksAfterDrags(): void {
  let startX = 0;
  document.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  document.addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - startX) > MIN_DRAG_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}
