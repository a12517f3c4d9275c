import type { RequestOf } from '@lectern/core/client';
import type { Contract } from '@lectern/core/contract';
import { isChoice, type Question } from '@lectern/core/contract/questions';
import type { StaffSubmission } from '@lectern/core/contract/submissions';
import { scoreAttempt, type Score } from '@lectern/core/rules/attempt-score';
import { parseMark, rubricPoints } from '@lectern/core/rules/scoring';
import { i18n } from '@/platform/i18n';

type Answer = StaffSubmission['answers'][number];

export const NO_PICK = -1;

/** What the grader has changed and not yet saved. The rest follows the server. */
export interface Edit {
  /** The answer's state when the first change was made. */
  base: Pick<Answer, 'gradeVersion' | 'feedback'>;
  /** Points as they were typed, or a level for each criterion. */
  mark?: string | number[];
  feedback?: string;
  feedbackAssetId?: string | null;
}

export type Edits = Partial<Record<string, Edit>>;

/** A question with its answer, and whatever is unsaved. */
export interface Line {
  question: Question;
  answer: Answer;
  edit: Edit | undefined;
  /** From 1. Left out where there is only one question. */
  number: number | undefined;
  /** False where marking is automatic, or there are no points to give. */
  isByHand: boolean;
}

export function linesOf({ questions, answers, source }: StaffSubmission, edits: Edits): Line[] {
  return questions.flatMap((question, index) => {
    const answer = answers.find(({ questionId }) => questionId === question.id);
    if (!answer) return [];
    const number = questions.length > 1 ? index + 1 : undefined;
    const isByHand = question.points > 0 && (!isChoice(question.type) || source === 'paper');
    return { question, answer, edit: edits[question.id], number, isByHand };
  });
}

export function baseOf({ gradeVersion, feedback }: Answer): Edit['base'] {
  return { gradeVersion, feedback };
}

/** What the controls show: levels where the rubric is in use, and otherwise points. */
export function shownMark({ question, answer, edit }: Line): string | number[] {
  const given = edit?.mark ?? answer.rubricPicks;
  if (given !== null) return given;
  if (answer.points !== null) return String(Number(answer.points.toFixed(2)));
  return question.rubric?.map(() => NO_PICK) ?? '';
}

/** Null while it has no mark, or one that cannot be saved. */
export function pointsOf({ question, answer, edit }: Line): number | null {
  if (edit?.mark === undefined) return answer.points;
  if (Array.isArray(edit.mark))
    return rubricPoints(question.rubric ?? [], edit.mark, question.points);
  const typed = parseMark(edit.mark);
  return typed !== null && typed <= question.points ? typed : null;
}

export function isOvertaken({ answer, edit }: Line): boolean {
  return edit !== undefined && edit.base.gradeVersion !== answer.gradeVersion;
}

/** Feedback can be saved without a mark, but a mark that was begun has to be valid. */
export function canBeSaved(line: Line): boolean {
  const mark = line.edit?.mark;
  const isLeftEmpty = mark === '' && line.answer.points === null;
  return !isOvertaken(line) && (mark === undefined || isLeftEmpty || pointsOf(line) !== null);
}

export function complaintAbout(line: Line): string | undefined {
  if (isOvertaken(line)) return i18n.t('grading.conflict.decide');
  if (pointsOf(line) !== null) return undefined;
  if (Array.isArray(shownMark(line))) return i18n.t('grading.marking.pickEach');
  return i18n.t('grading.marking.pointsRange', { total: line.question.points });
}

export function requestFor(
  id: string,
  line: Line,
  edit: Edit,
): RequestOf<Contract['grading']['mark']> {
  const { base, mark, feedback, feedbackAssetId } = edit;
  return {
    id,
    questionId: line.question.id,
    gradeVersion: base.gradeVersion,
    feedback,
    feedbackAssetId,
    ...(Array.isArray(mark) && { rubricPicks: mark }),
    ...(typeof mark === 'string' && { points: pointsOf(line) ?? undefined }),
  };
}

/** Puts an edit on top of a colleague's newer save. Feedback that both have written is joined. */
export function resolved(answer: Answer, edit: Edit, keepMyMark: boolean): Edit {
  const theirs = answer.feedback === edit.base.feedback ? null : answer.feedback;
  const mine = edit.feedback;
  const needsJoining = theirs !== null && mine !== undefined && !mine.includes(theirs);
  return {
    ...edit,
    base: baseOf(answer),
    mark: keepMyMark ? edit.mark : undefined,
    feedback: needsJoining ? `${theirs}\n\n${mine}`.trim() : mine,
  };
}

/** The score as it would stand if the edits were saved. */
export function runningScore(submission: StaffSubmission, lines: Line[]): Score {
  return scoreAttempt({
    ...submission,
    latePolicy: submission.penaltyWaived ? null : submission.latePolicy,
    answers: lines.map((line) => ({
      questionId: line.question.id,
      value: line.answer.value,
      manualPoints: pointsOf(line),
    })),
  });
}
