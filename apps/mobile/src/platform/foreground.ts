import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { reportCrash } from './crash-reports';
import { isOnline } from './network';
import { signInState, useMe } from './sign-in/state';

const REPORT_EVERY_MS = 10_000;

interface Settings {
  /** What is being counted, such as an attempt's id. Its total survives a restart. */
  subject: string;
  enabled: boolean;
  /** What the server already has, perhaps from another device. */
  reportedSeconds: number;
  /** Takes the running total, so a report that fails is made good by the next. */
  report: (seconds: number) => Promise<unknown>;
}

function whenOnline(act: () => void): void {
  if (isOnline()) return act();
  const stopWaiting = onlineManager.subscribe(() => {
    stopWaiting();
    whenOnline(act);
  });
}

/** Gives the function that ends the count. */
function startCounting(memberId: string, { subject, reportedSeconds, report }: Settings) {
  const key = `lectern.foreground.${memberId}.${subject}`;
  const earlier = AsyncStorage.getItem(key).then((kept) => Math.max(Number(kept), reportedSeconds));
  let isInFront = AppState.currentState === 'active';
  let countedMs = 0;
  // Not the date, which the user can set.
  let countedTo = performance.now();

  async function tally(): Promise<number> {
    const now = performance.now();
    if (isInFront) countedMs += now - countedTo;
    countedTo = now;
    const seconds = (await earlier) + countedMs / 1000;
    AsyncStorage.setItem(key, String(seconds)).catch(reportCrash);
    return seconds;
  }

  function send(seconds: number): void {
    if (signInState().me?.member.id === memberId) report(Math.round(seconds)).catch(() => null);
  }

  const timer = setInterval(() => void tally().then(send), REPORT_EVERY_MS);
  const changes = AppState.addEventListener('change', (state) => {
    void tally();
    isInFront = state === 'active';
  });

  return () => {
    clearInterval(timer);
    changes.remove();
    void tally().then((seconds) => whenOnline(() => send(seconds)));
  };
}

/** Counts the seconds for which the app is in front, and reports them every 10 s and at the end. */
export function useForegroundSeconds(settings: Settings): void {
  const memberId = useMe().member.id;
  const { subject, enabled } = settings;
  const start = useEffectEvent(() => startCounting(memberId, settings));
  useEffect(() => (enabled ? start() : undefined), [enabled, subject]);
}
