import { useEffect, useState } from 'react';
import { serverNow } from '@/platform/clock';

const CHECK_MS = 250;

function isPast(instant: string | null): boolean {
  return instant !== null && serverNow() >= new Date(instant);
}

/** Draws again only when the answer changes, so that a long paper is not drawn every second. */
export function useHasPassed(instant: string | null): boolean {
  const [passed, setPassed] = useState(() => (isPast(instant) ? instant : null));
  useEffect(() => {
    if (!instant) return;
    const timer = setInterval(() => setPassed(isPast(instant) ? instant : null), CHECK_MS);
    return () => clearInterval(timer);
  }, [instant]);
  return instant !== null && passed === instant;
}
