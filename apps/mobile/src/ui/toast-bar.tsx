import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from './action';
import { Text } from './text';
import { colors, radius, sizes, space, tones } from './theme';
import { Touchable } from './touchable';

export type Toast = { message: string; action?: Action; tone?: 'bad' };

type Props = {
  toast: Toast | null;
  /** Over a sheet, whose controls fill the bottom of the window. */
  atTop: boolean;
  onDismiss: () => void;
};

/** Clears a tab bar or a screen's pinned footer. */
const BOTTOM_CLEARANCE = 92;

export function ToastBar({ toast, atTop, onDismiss }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const place = atTop
    ? { top: insets.top + space.lg }
    : { bottom: insets.bottom + BOTTOM_CLEARANCE };

  function act(): void {
    onDismiss();
    toast?.action?.onPress();
  }

  // The live region stays mounted: browsers announce only changes inside one.
  return (
    <View role="status" aria-live="polite" style={[styles.region, place]}>
      {toast && (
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
