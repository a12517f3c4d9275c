import AsyncStorage from '@react-native-async-storage/async-storage';
import { currentCaller } from '../api/caller';
import { reportCrash } from '../crash-reports';
import { editsKey } from './kept-edits';

interface KeptValue<Value> {
  read(): Promise<Value | undefined>;
  /** Undefined takes it off the device. */
  write(value: Value | undefined): void;
}

/** Unsaved work that outlasts a restart. Signing out warns of it, and then wipes it. */
export function keptValue<Value>(memberId: string | undefined, name: string): KeptValue<Value> {
  const key = editsKey(memberId, name);
  return {
    async read() {
      const json = await AsyncStorage.getItem(key);
      return json ? (JSON.parse(json) as Value) : undefined;
    },

    write(value) {
      // A reply that lands after a sign-out must not put back what the sign-out has wiped.
      if (currentCaller().memberId !== memberId) return;
      const stored =
        value === undefined
          ? AsyncStorage.removeItem(key)
          : AsyncStorage.setItem(key, JSON.stringify(value));
      stored.catch(reportCrash);
    },
  };
}
