import type { StaffSubmission } from '@lectern/core/contract/submissions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { api, hasCode } from '@/platform/api';
import { useLeaveGuard } from '@/platform/navigation/use-leave-guard';
import { useReplyCache } from '@/platform/queries';
import { useMe } from '@/platform/sign-in';
import { baseOf, linesOf, requestFor, type Edit, type Edits, type Line } from './marks';

interface Marks {
  lines: Line[];
  change: (line: Line, changes: Partial<Edit>) => void;
  /** Saves each changed answer. What fails stays as it was typed. */
  send: () => Promise<void>;
  /** Asks first if anything is unsaved. */
  leave: (then: () => void) => void;
}

/** Edits outlast a reload or a closed app, until they are saved or discarded. */
function useKeptEdits(key: string): [Edits, (update: (edits: Edits) => Edits) => void] {
  const [edits, setEdits] = useState<Edits>({});
  const [isLoaded, setLoaded] = useState(false);

  useEffect(() => {
    void AsyncStorage.getItem(key).then((kept) => {
      if (kept) setEdits((typed) => ({ ...(JSON.parse(kept) as Edits), ...typed }));
      setLoaded(true);
    });
  }, [key]);

  useEffect(() => {
    if (!isLoaded) return;
    if (Object.values(edits).some(Boolean)) void AsyncStorage.setItem(key, JSON.stringify(edits));
    else void AsyncStorage.removeItem(key);
  }, [key, edits, isLoaded]);

  return [edits, setEdits];
}

/** The marks of one hand-in. Its component must be keyed by the hand-in's id. */
export function useMarks(submission: StaffSubmission, isUploading: boolean): Marks {
  const { id } = submission;
  const key = `lectern.marks.${useMe().member.id}.${id}`;
  const [edits, setEdits] = useKeptEdits(key);
  const show = useReplyCache(api.submissions.get, { id });
  const lines = linesOf(submission, edits);
  const forget = (): void => void AsyncStorage.removeItem(key);
  const leave = useLeaveGuard(isUploading || lines.some(({ edit }) => edit), forget);

  function change({ question, answer }: Line, changes: Partial<Edit>): void {
    setEdits((all) => ({
      ...all,
      [question.id]: { base: baseOf(answer), ...all[question.id], ...changes },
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
      setEdits((all) => ({ ...all, [line.question.id]: undefined }));
    }
    // The screen may move on before its effect has run.
    forget();
  }

  return { lines, change, send, leave };
}
