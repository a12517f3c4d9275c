import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

const STORAGE_KEY = 'lectern.clockOffset';
/** Smaller changes are the network's delay, and following them would make countdowns jitter. */
const TOLERANCE_MS = 1000;

let offsetMs = 0;
const listeners = new Set<() => void>();

/** The server's time, which decides every deadline, however wrong this device's clock is. */
export function serverNow(): Date {
  return new Date(Date.now() + offsetMs);
}

/** `serverNow()`, drawn again at each interval and whenever the clock is corrected. */
export function useNow(intervalMs: number): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = (): void => setNow(serverNow());
    const timer = setInterval(tick, intervalMs);
    listeners.add(tick);
    return () => {
      clearInterval(timer);
      listeners.delete(tick);
    };
  }, [intervalMs]);
  return now;
}

export function noteServerTime(instant: string): void {
  const measuredMs = Date.parse(instant) - Date.now();
  if (Math.abs(measuredMs - offsetMs) > TOLERANCE_MS) {
    offsetMs = measuredMs;
    listeners.forEach((tick) => tick());
    void AsyncStorage.setItem(STORAGE_KEY, String(offsetMs));
  }
}

export async function restoreClock(): Promise<void> {
  offsetMs = Number(await AsyncStorage.getItem(STORAGE_KEY));
}
