import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { SHEET_ANIMATION_MS, SheetOverlay } from './SheetOverlay';

interface Props {
  isOpen: boolean;
  title: string;
  /** Called when the user taps the backdrop, drags the sheet down or makes VoiceOver's escape gesture. */
  onClose: () => void;
  /** Mounted only while the sheet is on screen, so its state resets each time. */
  children: ReactNode;
}

/**
 * A bottom sheet, or a centred card in a wide window. It is a view above the navigator and not a native modal,
 * so it cannot block another presentation. It hides while another screen, such as the Paywall, covers its own.
 */
export function Sheet({ isOpen, title, onClose, children }: Props): ReactElement | null {
  const isScreenFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    Keyboard.dismiss();
    if (isOpen) return;
    const timer = setTimeout(() => setIsMounted(false), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  if (!isMounted) return null;
  return (
    <Portal>
      <SheetOverlay isVisible={isOpen && isScreenFocused} title={title} onClose={onClose}>
        {children}
      </SheetOverlay>
    </Portal>
  );
}
