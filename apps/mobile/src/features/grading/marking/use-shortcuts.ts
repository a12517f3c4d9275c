/** Phones have no keyboard shortcuts. */
export function useShortcuts(_actions: Partial<Record<string, () => void>>): void {}
