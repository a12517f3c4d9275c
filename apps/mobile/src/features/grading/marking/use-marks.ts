import type { StaffSubmission } from '@lectern/core/contract/submissions';
import { api, hasCode } from '@/platform/api';
import { useKeptValue } from '@/platform/autosave/use-kept-value';
import { useLeaveGuard } from '@/platform/navigation/use-leave-guard';
import { useReplyCache } from '@/platform/queries';
import { baseOf, linesOf, requestFor, type Edit, type Edits, type Line } from './marks';

interface Marks {
  lines: Line[];
  change: (line: Line, changes: Partial<Edit>) => void;
  /** Saves each changed answer. What fails stays as it was typed. */
  send: () => Promise<void>;
  /** Asks first if anything is unsaved. */
  leave: (then: () => void) => void;
}

function without(questionId: string, edits: Edits | undefined): Edits | undefined {
  const others = { ...edits, [questionId]: undefined };
  return Object.values(others).some(Boolean) ? others : undefined;
}

/** The marks of one hand-in. Its component must be keyed by the hand-in's id. */
export function useMarks(submission: StaffSubmission, isUploading: boolean): Marks {
  const { id } = submission;
  const [edits = {}, setEdits] = useKeptValue<Edits>(`marks.${id}`);
  const show = useReplyCache(api.submissions.get, { id });
  const lines = linesOf(submission, edits);
  const discard = (): void => setEdits(() => undefined);
  const leave = useLeaveGuard(isUploading || lines.some(({ edit }) => edit), discard);

  function change({ question, answer }: Line, changes: Partial<Edit>): void {
    setEdits((all) => ({
      ...all,
      [question.id]: { base: baseOf(answer), ...all?.[question.id], ...changes },
    }));
  }

  async function showColleaguesMark(error: unknown): Promise<never> {
    if (hasCode(error, 'grade_conflict')) show(await api.submissions.get({ id }));
    throw error;
  }

  async function send(): Promise<void> {
    for (const line of lines) {
      if (!line.edit) continue;
      show(await api.grading.mark(requestFor(id, line, line.edit)).catch(showColleaguesMark));
      setEdits((all) => without(line.question.id, all));
    }
  }

  return { lines, change, send, leave };
}
