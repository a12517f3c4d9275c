import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(listener: () => void): () => void {
  const shown = Keyboard.addListener('keyboardDidShow', listener);
  const hidden = Keyboard.addListener('keyboardDidHide', listener);
  return () => {
    shown.remove();
    hidden.remove();
  };
}

/** Whether a phone's keyboard is up, and so little of the screen is left. Never on the web. */
export function useIsTyping(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
