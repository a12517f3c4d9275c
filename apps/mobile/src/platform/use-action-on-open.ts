import { useEffect, useState } from 'react';
import { useAction } from './actions';
import { useIsOnline } from './network';

interface OpeningAction<Result> {
  result?: Result;
  error?: unknown;
  /** Forgets the outcome, and writes again. */
  again: () => void;
}

/**
 * A write that opening the screen stands for, such as entering a room. It is made once, as soon as
 * the device is online. Unlike a query, it is never cached and no refresh repeats it.
 */
export function useActionOnOpen<Result>(write: () => Promise<Result>): OpeningAction<Result> {
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState<{ result?: Result; error?: unknown }>();
  const { run, busy } = useAction(write, {
    onSuccess: (result) => setOutcome({ result }),
    onError: (error) => setOutcome({ error }),
  });

  const isDue = isOnline && !outcome && !busy;
  useEffect(() => {
    if (isDue) void run();
  }, [isDue, run]);

  return { ...outcome, again: () => setOutcome(undefined) };
}
