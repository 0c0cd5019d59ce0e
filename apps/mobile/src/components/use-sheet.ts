import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface SheetController {
  isOpen: boolean;
  open: () => void;
  close: () => void;
  /**
   * Closes the sheet and runs `action` once it is dismissed. iOS does not present a picker or
   * another sheet while one is closing.
   */
  closeThen: (action: () => void) => void;
  handleDismissed: () => void;
}

export function useSheet(): SheetController {
  const [isOpen, setIsOpen] = useState(false);
  const pendingActionRef = useRef<(() => void) | null>(null);

  const commands = useMemo(
    () => ({
      open: () => {
        Keyboard.dismiss();
        setIsOpen(true);
      },
      close: () => setIsOpen(false),
      closeThen: (action: () => void) => {
        pendingActionRef.current = action;
        setIsOpen(false);
      },
      handleDismissed: () => {
        const action = pendingActionRef.current;
        pendingActionRef.current = null;
        action?.();
      },
    }),
    [],
  );
  return useMemo(() => ({ isOpen, ...commands }), [isOpen, commands]);
}
