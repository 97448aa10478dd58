import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

/** A browser makes room for its keyboard by shrinking the window to less than this. */
const LOW_WINDOW = 480;

/** True while the keyboard leaves the conversation little room. */
export function useCramped(): boolean {
  const [keyboardShown, setKeyboardShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setKeyboardShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return useWindowDimensions().height < LOW_WINDOW || keyboardShown;
}
