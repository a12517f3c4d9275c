import { useEffect, useEffectEvent } from 'react';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useIsOnline } from '@/platform/network';

/** Notes that an item was opened. A failure is not shown: the next opening makes up for it. */
export function useRecordOpening(id: string, isTracked: boolean): () => void {
  const { run } = useAction(api.progress.open, { onError: () => undefined });
  return () => {
    if (isTracked) void run({ id });
  };
}

/** For content that is open as soon as it shows. Read offline, it counts on reconnecting. */
export function useOpenedOnSight(onOpen: () => void, isInSight = true): void {
  const isOnline = useIsOnline();
  const open = useEffectEvent(onOpen);
  useEffect(() => {
    if (isInSight && isOnline) open();
  }, [isInSight, isOnline]);
}
