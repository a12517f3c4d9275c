/** Only Android has a back button of its own. */
export function useHardwareBack(_onPress: () => void): void {}
