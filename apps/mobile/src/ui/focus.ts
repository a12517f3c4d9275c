import type { RefObject } from 'react';
import type { View } from 'react-native';

// Phones move a screen reader's focus themselves. The web twin moves the keyboard's.

/** If the control that had the focus is gone, gives it to the latest one that is still there. */
export function recoverFocus(): void {}

/** Goes to the first field on show that has an error. */
export function focusFirstError(): void {}

/** A screen that comes to the front takes the focus: where it last was, or else at its heading. */
export function useScreenFocus(_body: RefObject<View | null>): void {}

/** Shuts off the sheets under this one, and gives the focus back when it closes. */
export function useSheetFocus(_panel: RefObject<View | null>): void {}

/** Keeps the focus inside a panel that is no sheet while it is open, and then gives it back. */
export function useTrappedFocus(_panel: RefObject<View | null>, _isOpen: boolean): void {}
