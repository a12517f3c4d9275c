import type { AssessmentKind, AssessmentSummary } from '@lectern/core/contract/assessments';
import type { Entry } from '@lectern/core/rules/outline';
import { materialDetail, materialIcon } from '@/features/materials/labels';
import { sessionDetail, sessionIcons, sessionTitle } from '@/features/sessions/labels';
import type { Formats } from '@/platform/format';
import { i18n } from '@/platform/i18n';
import type { IconName } from '@/ui/icon';
import { joinDetails } from '@/ui/join-details';

/** An entry, whether or not a session's materials come with it. */
export type Listed<Of = Entry> = Of extends Entry ? Pick<Of, 'kind' | 'item'> : never;

interface EntryDescription {
  icon: IconName;
  title: string;
  /** "Live · Tue 2 Mar, 19:00 · 90 min", or "Homework · due Sun 7 Mar, 23:59". */
  detail: string;
}

export const assessmentIcons: Record<AssessmentKind, IconName> = {
  homework: 'create-outline',
  exam: 'school-outline',
  survey: 'chatbox-ellipses-outline',
};

/** The one date that matters most. */
function keyDate({ dueAt, closesAt, opensAt, isFeedback }: AssessmentSummary, format: Formats) {
  if (dueAt) return i18n.t('syllabus.due', { date: format.dateTime(dueAt) });
  if (closesAt) return i18n.t('syllabus.closes', { date: format.dateTime(closesAt) });
  if (opensAt) return i18n.t('syllabus.opens', { date: format.dateTime(opensAt) });
  return isFeedback && i18n.t('syllabus.afterLastSession');
}

function assessmentDetail(assessment: AssessmentSummary, format: Formats): string {
  const { kind, timeLimitMin } = assessment;
  return joinDetails(
    i18n.t(`syllabus.kinds.${kind}`),
    keyDate(assessment, format),
    timeLimitMin !== null && i18n.t('sessions.minutes', { count: timeLimitMin }),
  );
}

/** How a row of any syllabus shows an item. `format` comes from `useFormat()`. */
export function describeEntry({ kind, item }: Listed, format: Formats): EntryDescription {
  switch (kind) {
    case 'session':
      return {
        icon: sessionIcons[item.type],
        title: sessionTitle(item),
        detail: sessionDetail(item, format),
      };
    case 'material':
      return { icon: materialIcon(item), title: item.title, detail: materialDetail(item) };
    case 'assessment':
      return {
        icon: assessmentIcons[item.kind],
        title: item.title,
        detail: assessmentDetail(item, format),
      };
  }
}
