import type { AttemptSummary } from '@lectern/core/contract/assessments';
import type { Formats } from '@/platform/format';
import { i18n } from '@/platform/i18n';

/** "Handed in Mon 8 Mar, 08:12". Nothing for a draft. */
export function handInLabel({ source, submittedAt }: AttemptSummary, format: Formats): string {
  if (source === 'missing') return i18n.t('grading.zeroGiven');
  if (!submittedAt) return '';
  const time = format.dateTime(submittedAt);
  return i18n.t(source === 'paper' ? 'grading.onPaperAt' : 'grading.handedInAt', { time });
}

export function withCount(label: string, number: number | string | undefined): string {
  return number ? i18n.t('grading.withCount', { label, number }) : label;
}

/** "40% → 60%", or only the new figure where there was none before. */
export function changeLabel(
  before: number | null,
  after: number | null,
  show: (figure: number | null) => string,
): string {
  if (before === null || before === after) return show(after);
  return i18n.t('grading.regrade.change', { before: show(before), after: show(after) });
}
