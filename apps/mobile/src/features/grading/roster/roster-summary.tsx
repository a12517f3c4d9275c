import type { StaffAssessment } from '@lectern/core/contract/assessments';
import type { RosterEntry } from '@lectern/core/contract/grading';
import { percentOf } from '@lectern/core/rules/scoring';
import { isHandIn } from '@lectern/core/rules/standing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/platform/format';
import { HeroCard } from '@/ui/hero-card';
import { Columns } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { ReleaseNotice } from '../release-notice';
import { isIn } from './filters';

export interface RosterProps {
  assessment: StaffAssessment;
  people: RosterEntry[];
}

export function RosterSummary({ assessment, people }: RosterProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const expected = people.filter((entry) => !isIn.excused(entry));
  const part = expected.filter(({ attempts }) => attempts.some(isHandIn)).length;
  const held = people.filter(isIn.held).length;
  const deadline = assessment.dueAt ?? assessment.closesAt;
  const label = t('grading.roster.handedIn');

  if (assessment.status === 'draft')
    return <Notice tone="note" message={t('grading.roster.isDraft')} />;
  return (
    <Columns gap="lg" weights={[3, 2]}>
      <HeroCard
        eyebrow={label}
        figure={t('grading.roster.share', { part, whole: expected.length })}
      >
        <ProgressBar onHero label={label} percent={percentOf(part, expected.length) ?? 0} />
        {deadline && (
          <Text variant="detail" tone="onPrimary">
            {t(`submissions.brief.${assessment.dueAt ? 'due' : 'closes'}`, {
              date: format.dateTime(deadline),
            })}
          </Text>
        )}
      </HeroCard>
      {held > 0 && <ReleaseNotice assessmentId={assessment.id} count={held} />}
    </Columns>
  );
}
