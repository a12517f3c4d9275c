import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { reportCrash } from '../crash-reports';
import { useMe } from '../sign-in';
import { keptValue } from './kept-value';

type Update<Value> = (kept: Value | undefined) => Value | undefined;

/** A `keptValue` as state, until it is set to undefined. Mount it afresh for another name. */
export function useKeptValue<Value>(
  name: string,
): [Value | undefined, (update: Update<Value>) => void] {
  const memberId = useMe().member.id;
  const [value, setValue] = useState<Value>();
  const latest = useRef<Value>(undefined);

  // Read at each focus, since a screen on top of this one may have changed it.
  useFocusEffect(
    useCallback(() => {
      const before = latest.current;
      const reading = keptValue<Value>(memberId, name).read();
      reading.then((kept) => {
        if (latest.current !== before) return;
        latest.current = kept;
        setValue(kept);
      }, reportCrash);
    }, [memberId, name]),
  );

  function change(update: Update<Value>): void {
    latest.current = update(latest.current);
    setValue(latest.current);
    keptValue<Value>(memberId, name).write(latest.current);
  }

  return [value, change];
}
