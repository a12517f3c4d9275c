import { groupBy } from '@lectern/core/rules/lists';
import { isOutage } from './traffic.ts';

/** One thing that is stored, such as `{ key: 'answer ATTEMPT QUESTION', value: '[2]' }`. */
export interface Fact {
  key: string;
  value: string;
}

interface Entry {
  acknowledged?: string;
  /** Sent since, with no answer. */
  inDoubt: string[];
}

/** What the server was asked to store, and what it said. */
export interface Ledger {
  write<Reply>(fact: Fact, send: () => Promise<Reply>): Promise<Reply>;
  /** For a fact that the server chose, and that only its reply tells. */
  witness(fact: Fact): void;
  tally(): { acknowledged: number; inDoubt: number };
  /** Each way in which what is stored differs from what was promised. */
  compare(stored: Fact[]): string[];
}

export function createLedger(): Ledger {
  const entries = new Map<string, Entry>();
  const witnessed = new Map<string, string>();
  const tally = { acknowledged: 0, inDoubt: 0 };

  function judge(key: string, stored: Fact[]): string | undefined {
    const { acknowledged = witnessed.get(key), inDoubt = [] } = entries.get(key) ?? {};
    const value = stored[0]?.value;
    if (stored.length > 1) return `Stored ${stored.length} times: ${key}`;
    if (value === acknowledged) return undefined;
    if (value === undefined) return `Lost: ${key}`;
    if (inDoubt.includes(value)) return undefined;
    if (acknowledged !== undefined) return `Changed: ${key} is ${value}, not ${acknowledged}`;
    // A receipt is numbered also for a payment whose reply never came.
    return key.startsWith('receipt ') ? undefined : `Refused or never sent, yet stored: ${key}`;
  }

  return {
    async write({ key, value }, send) {
      const entry = entries.get(key) ?? { inDoubt: [] };
      entries.set(key, entry);
      try {
        const reply = await send();
        entries.set(key, { acknowledged: value, inDoubt: [] });
        tally.acknowledged += 1;
        return reply;
      } catch (error) {
        if (isOutage(error)) {
          entry.inDoubt.push(value);
          tally.inDoubt += 1;
        }
        throw error;
      }
    },
    witness: ({ key, value }) => void witnessed.set(key, value),
    tally: () => ({ ...tally }),
    compare(stored) {
      const byKey = groupBy(stored, ({ key }) => key);
      const keys = new Set([...entries.keys(), ...witnessed.keys(), ...byKey.keys()]);
      return [...keys].flatMap((key) => judge(key, byKey.get(key) ?? []) ?? []);
    },
  };
}
