import { hashKey } from '@tanstack/react-query';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useRef, useState } from 'react';
import { useToast } from '@/ui/overlay-provider';
import { ApiError, DeviceError, errorText } from './api';
import { refreshReads } from './cache';
import { reportCrash } from './crash-reports';

export interface ActionOptions<Result> {
  /** Shown as a toast, and felt as a tap, once the write is done. */
  confirmation?: string;
  onSuccess?: (result: Result) => void;
  /** Takes the place of the error toast. */
  onError?: (error: unknown) => void;
  /** False for frequent writes, such as autosave, after which nothing needs reading again. */
  refresh?: boolean;
}

interface Action<Input> {
  /** Never rejects. A second call with the same input is ignored while the first is under way. */
  run: (input: Input) => Promise<void>;
  /** Lasts until the screen shows the write's effect. */
  busy: boolean;
}

/**
 * A write, as in `useAction(api.courses.publish).run({ id })`. Afterwards the screen in front reads
 * its data again, and the others do so when they are next seen. Offline it fails; it never queues.
 */
export function useAction<Input = void, Result = unknown>(
  write: (input: Input) => Promise<Result>,
  { confirmation, onSuccess, onError, refresh = true }: ActionOptions<Result> = {},
): Action<Input> {
  const toast = useToast();
  const running = useRef(new Set<string>());
  const [busy, setBusy] = useState(false);

  async function succeed(result: Result): Promise<void> {
    if (confirmation) {
      toast(confirmation);
      void notificationAsync(NotificationFeedbackType.Success);
    }
    onSuccess?.(result);
    if (refresh) await refreshReads();
  }

  function fail(error: unknown): void {
    if (onError) onError(error);
    else
      toast(errorText(error), { action: error instanceof DeviceError ? error.remedy : undefined });
    if (!(error instanceof ApiError || error instanceof DeviceError)) reportCrash(error);
    // A conflict means that the screen is out of date, as when the last seat has just gone.
    const isConflict = error instanceof ApiError && [404, 409].includes(error.status);
    if (refresh && isConflict) void refreshReads();
  }

  async function run(input: Input): Promise<void> {
    const key = hashKey([input]);
    if (running.current.has(key)) return;
    running.current.add(key);
    setBusy(true);
    try {
      await succeed(await write(input));
    } catch (error) {
      fail(error);
    }
    running.current.delete(key);
    setBusy(running.current.size > 0);
  }

  return { run, busy };
}
