import type { QuestionFields } from '@lectern/core/contract/questions';
import { i18n } from '@/platform/i18n';
import { joinDetails } from '@/ui/join-details';

type Described = Pick<QuestionFields, 'type' | 'points' | 'rubric' | 'outcomeTag'>;

/** "Text · 10 points · rubric · Joins". */
export function describeQuestion({ type, points, rubric, outcomeTag }: Described): string {
  return joinDetails(
    i18n.t(`library.types.${type}`),
    points > 0 && i18n.t('submissions.points', { count: points }),
    rubric && i18n.t('library.rubric'),
    outcomeTag,
  );
}
