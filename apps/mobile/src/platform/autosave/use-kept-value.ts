import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { currentCaller } from '../api/caller';
import { reportCrash } from '../crash-reports';
import { useMe } from '../sign-in';
import { editsKey } from './kept-edits';

type Update<Value> = (kept: Value | undefined) => Value | undefined;

/**
 * State that outlasts its screen and a restart, until it is set to undefined. Signing out warns of
 * it, and then wipes it. Mount it afresh for another name.
 */
export function useKeptValue<Value>(
  name: string,
): [Value | undefined, (update: Update<Value>) => void] {
  const memberId = useMe().member.id;
  const key = editsKey(memberId, name);
  const [value, setValue] = useState<Value>();
  const latest = useRef<Value>(undefined);

  // Read at each focus, since a screen on top of this one may have changed it.
  useFocusEffect(
    useCallback(() => {
      const before = latest.current;
      AsyncStorage.getItem(key).then((json) => {
        if (latest.current !== before) return;
        latest.current = json ? (JSON.parse(json) as Value) : undefined;
        setValue(latest.current);
      }, reportCrash);
    }, [key]),
  );

  function change(update: Update<Value>): void {
    // A reply that lands after a sign-out must not put back what the sign-out has wiped.
    if (currentCaller().memberId !== memberId) return;
    const next = update(latest.current);
    latest.current = next;
    setValue(next);
    const stored =
      next === undefined
        ? AsyncStorage.removeItem(key)
        : AsyncStorage.setItem(key, JSON.stringify(next));
    stored.catch(reportCrash);
  }

  return [value, change];
}
