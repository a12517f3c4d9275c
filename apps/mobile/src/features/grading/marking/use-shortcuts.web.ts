import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** Runs the action named by a key, in lower case. Never while typing, or behind a sheet. */
export function useShortcuts(actions: Partial<Record<string, () => void>>): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;

    function onKeyDown(event: KeyboardEvent): void {
      if (event.isComposing || document.querySelector('[aria-modal="true"]')) return;
      const { target, key } = event;
      if (target instanceof HTMLElement && target.matches('input, textarea, select')) {
        if (key === 'Escape') target.blur();
        return;
      }
      const action = actions[key.toLowerCase()];
      if (!action || event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      action();
    }

    // While capturing, because react-native-web's inputs stop their key events.
    window.addEventListener('keydown', onKeyDown, true);
    return () => window.removeEventListener('keydown', onKeyDown, true);
  }, [isFocused, actions]);
}
