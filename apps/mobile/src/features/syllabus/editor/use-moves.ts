import type { StaffCourse } from '@lectern/core/contract/courses';
import { withMove, type Move } from '@lectern/core/rules/outline-moves';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api, errorText } from '@/platform/api';
import { useToast } from '@/ui/overlay-provider';

function send(move: Move): Promise<void> {
  const { id, beforeId } = move;
  if (move.of === 'section') return api.syllabus.moveSection({ id, beforeId });
  return api.syllabus.moveItem({
    id,
    beforeId,
    sectionId: move.sectionId,
    sessionId: move.sessionId,
  });
}

/**
 * Shows a move at once, on top of the course as last read, until the server has answered. A refused
 * move therefore undoes itself. Moves are sent one by one, in the order in which they were made.
 */
export function useMoves(saved: StaffCourse): [shown: StaffCourse, move: (move: Move) => void] {
  const { t } = useTranslation();
  const toast = useToast();
  const [pending, setPending] = useState<Move[]>([]);
  const queue = useRef(Promise.resolve());
  const { run } = useAction(send, {
    onError: (error) => toast(t('syllabus.notMoved', { reason: errorText(error) })),
  });

  function move(next: Move): void {
    setPending((moves) => [...moves, next]);
    queue.current = queue.current.then(async () => {
      await run(next);
      setPending((moves) => moves.filter((other) => other !== next));
    });
  }

  return [pending.reduce(withMove, saved), move];
}
