import type { CourseProgress } from '@lectern/core/contract/report-parts';
import { formatPercent } from '@/platform/format';
import { i18n } from '@/platform/i18n';

/** One condition of the certificate, in the participant's own terms. */
interface Step {
  state: 'done' | 'toDo' | 'outOfReach';
  title: string;
  detail: string;
}

function attendanceStep(course: CourseProgress): Step {
  const { attendanceMet, held, sessionsNeeded: count, sessionsToCome: toCome } = course;
  const percent = formatPercent(course.completionRule.minAttendancePct);
  const detail = i18n.t('participant.mine.attendanceRule', { percent });

  if (attendanceMet)
    return { state: 'done', title: i18n.t('participant.mine.attendanceMet'), detail };
  if (held + toCome === 0)
    return { state: 'toDo', title: i18n.t('participant.mine.noSessions'), detail };
  if (count === null) {
    return {
      state: 'outOfReach',
      title: i18n.t('participant.mine.outOfReach', { percent }),
      detail: i18n.t('participant.mine.outOfReachDetail'),
    };
  }
  const title =
    count === toCome
      ? i18n.t('participant.mine.attendAll', { count })
      : i18n.t('participant.mine.attendSome', { count, toCome });
  return { state: 'toDo', title, detail };
}

function examStep({ completionRule, scoreMet, bestExamPct, examsToTake }: CourseProgress): Step {
  const percent = formatPercent(completionRule.minScorePct);
  const facts = [
    bestExamPct !== null &&
      i18n.t('participant.mine.bestSoFar', { percent: formatPercent(bestExamPct) }),
    !scoreMet && examsToTake.length === 0 && i18n.t('participant.mine.noExamOpen'),
  ];
  const detail = facts.filter(Boolean).join(' ');
  return scoreMet
    ? { state: 'done', title: i18n.t('participant.mine.scoreMet', { percent }), detail }
    : { state: 'toDo', title: i18n.t('participant.mine.score', { percent }), detail };
}

/** A threshold of 0 asks for nothing, and so is no step. */
export function certificateSteps(course: CourseProgress): Step[] {
  const { minAttendancePct, minScorePct } = course.completionRule;
  return [
    ...(minAttendancePct > 0 ? [attendanceStep(course)] : []),
    ...(minScorePct > 0 ? [examStep(course)] : []),
  ];
}
