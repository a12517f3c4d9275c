import type { Register } from '@lectern/core/contract/attendance';
import type { RegisterMark } from '@lectern/core/rules/completion';
import { useRef, useState } from 'react';
import { useAction } from '@/platform/actions';
import { api, hasCode } from '@/platform/api';
import { refreshReads } from '@/platform/cache';
import { useReplyCache } from '@/platform/queries';

type Marks = ReadonlyMap<string, RegisterMark | null>;
type Change = Pick<Register['marks'][number], 'memberId' | 'status'>;

export type Line = Register['marks'][number] & { isUnsaved: boolean };

interface Marking {
  /** The register as the trainer has marked it, saved or not. */
  lines: Line[];
  mark: (changes: Change[]) => void;
  unsavedCount: number;
  /** Why the last save failed. Its marks go again with Retry or with the next tap. */
  error: unknown;
  retry: () => void;
}

/** One request runs at a time and takes all that waits, so an older mark never lands on a newer. */
export function useMarking({ session: { id }, marks }: Register): Marking {
  const keepReply = useReplyCache(api.attendance.get, { id });
  const waiting = useRef<Marks>(new Map());
  const [unsaved, setUnsaved] = useState<Marks>(new Map());
  const [error, setError] = useState<unknown>();

  function setWaiting(entries: [string, RegisterMark | null][]): void {
    waiting.current = new Map(entries);
    setUnsaved(waiting.current);
  }

  async function sendWaiting(): Promise<void> {
    while (waiting.current.size > 0) {
      const sent = waiting.current;
      const changes = [...sent].map(([memberId, status]) => ({ memberId, status }));
      keepReply(await api.attendance.mark({ id, marks: changes }));
      setWaiting(
        [...waiting.current].filter(([memberId, status]) => sent.get(memberId) !== status),
      );
    }
  }

  const save = useAction(sendWaiting, {
    refresh: false,
    onError(failure) {
      setError(failure);
      // Someone has left the course. Once the register is read again, their mark is dropped.
      if (hasCode(failure, 'invalid_input')) void refreshReads();
    },
  });

  function mark(changes: Change[]): void {
    const next = new Map(waiting.current);
    for (const { memberId, status } of changes) next.set(memberId, status);
    const enrolled = new Set(marks.map(({ memberId }) => memberId));
    setWaiting([...next].filter(([memberId]) => enrolled.has(memberId)));
    setError(undefined);
    void save.run();
  }

  const lines = marks.map((line) => {
    const status = unsaved.get(line.memberId);
    return status === undefined
      ? { ...line, isUnsaved: false }
      : { ...line, status, isUnsaved: true };
  });
  return { lines, mark, unsavedCount: unsaved.size, error, retry: () => mark([]) };
}
