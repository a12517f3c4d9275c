import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from './action';
import { recoverFocus } from './focus';
import { Text } from './text';
import { colors, radius, sizes, space, tones } from './theme';
import { Touchable } from './touchable';
import { useIsTyping } from './use-is-typing';

export type Toast = { message: string; action?: Action; tone?: 'bad' };

type Props = {
  toast: Toast | null;
  /** Over a sheet, whose controls fill the bottom of the window. */
  atTop: boolean;
  onDismiss: () => void;
};

/** Clears a tab bar or a screen's pinned footer. */
const BOTTOM_CLEARANCE = 92;
const LISTENING_AFTER_MS = 100;

/** Browsers announce only changes inside a live region, and this one moves as sheets come and go. */
function useIsListenedTo(): boolean {
  const [isListenedTo, setListenedTo] = useState(Platform.OS !== 'web');
  useEffect(() => {
    if (isListenedTo) return;
    const timer = setTimeout(() => setListenedTo(true), LISTENING_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isListenedTo]);
  return isListenedTo;
}

export function ToastBar({ toast, atTop, onDismiss }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isListenedTo = useIsListenedTo();
  // The keyboard would cover it.
  const isTyping = useIsTyping();
  const place =
    atTop || isTyping
      ? { top: insets.top + space.lg }
      : { bottom: insets.bottom + BOTTOM_CLEARANCE };

  function act(): void {
    onDismiss();
    toast?.action?.onPress();
    recoverFocus();
  }

  return (
    <View role="status" aria-live="polite" style={[styles.region, place]}>
      {toast && isListenedTo && (
        <View
          style={[styles.toast, toast.tone === 'bad' && styles.bad, !toast.action && styles.inert]}
        >
          <Text variant="strong" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable onPress={act} style={styles.action}>
              <Text variant="strong" style={styles.actionLabel}>
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xl,
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.inverse,
  },
  bad: { backgroundColor: tones.bad.text },
  inert: { pointerEvents: 'none' },
  message: {
    flexShrink: 1,
    maxWidth: sizes.dialog,
    paddingVertical: space.lg,
    color: colors.onInverse,
  },
  action: { minHeight: sizes.tap, minWidth: sizes.tap, justifyContent: 'center' },
  actionLabel: { color: colors.onInverse, textAlign: 'right', textDecorationLine: 'underline' },
});
