import type { AttemptSummary, LatePolicy, Standing } from '@lectern/core/contract/assessments';
import type { Rubric } from '@lectern/core/contract/questions';
import type { Formats } from '@/platform/format';
import { i18n } from '@/platform/i18n';

/** "25 hours late". It rounds up, as a penalty does. */
export function latenessLabel(lateSeconds: number): string {
  const minutes = Math.ceil(lateSeconds / 60);
  const hours = Math.ceil(minutes / 60);
  if (minutes < 120) return i18n.t('submissions.late.minutes', { count: minutes });
  if (hours <= 48) return i18n.t('submissions.late.hours', { count: hours });
  return i18n.t('submissions.late.days', { count: Math.ceil(hours / 24) });
}

export function latePolicyText(policy: LatePolicy | null): string {
  if (!policy) return i18n.t('submissions.brief.lateAccepted');
  const { per, percent, graceMin, floorPct } = policy;
  const sentences = [
    i18n.t(`submissions.brief.latePenalty.${per}`, { percent }),
    graceMin > 0 && i18n.t('submissions.brief.grace', { count: graceMin }),
    floorPct > 0 && i18n.t('submissions.brief.floor', { percent: floorPct }),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** The badge of one attempt, rather than of the work as a whole. */
export function attemptStanding(attempt: AttemptSummary): Standing {
  if (attempt.status === 'in_progress') return 'draft';
  if (attempt.source === 'missing') return 'missing';
  if (attempt.returnedAt) return 'returned';
  if (attempt.scorePct !== null) return 'graded';
  return attempt.lateSeconds > 0 ? 'late' : 'handedIn';
}

/** "2: Fully", or only the points where the level has no label. */
export function levelLabel(
  { points, label }: Rubric[number]['levels'][number],
  format: Formats,
): string {
  const worth = format.points(points);
  return label ? i18n.t('submissions.question.level', { points: worth, label }) : worth;
}
