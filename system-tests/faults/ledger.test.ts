import { AxiosError } from 'axios';
import { expect, test } from 'vitest';
import { createLedger } from './ledger.ts';

const answer = (value) => ({ key: 'answer', value });
const sends = {
  acknowledged: async () => {},
  unanswered: () => Promise.reject(new AxiosError('socket hang up')),
  refused: () => Promise.reject(new AxiosError('Conflict', '', {}, {}, { status: 409 })),
};

test.each([
  [['acknowledged'], ['0'], []],
  [['acknowledged'], [], ['Lost: answer']],
  [['acknowledged'], ['0', '0'], ['Stored 2 times: answer']],
  [['acknowledged', 'acknowledged'], ['0'], ['Changed: answer is 0, not 1']],
  [['acknowledged', 'unanswered'], ['0'], []],
  [['acknowledged', 'unanswered'], ['1'], []],
  [['acknowledged', 'unanswered'], [], ['Lost: answer']],
  [['unanswered', 'acknowledged'], ['0'], ['Changed: answer is 0, not 1']],
  [['unanswered'], [], []],
  [['refused'], ['0'], ['Refused or never sent, yet stored: answer']],
])('after writes that were %j, finding %j gives %j', async (outcomes, stored, complaints) => {
  const ledger = createLedger();
  for (const [index, outcome] of outcomes.entries()) {
    await ledger.write(answer(String(index)), sends[outcome]).catch(() => {});
  }
  expect(ledger.compare(stored.map(answer))).toEqual(complaints);
});
