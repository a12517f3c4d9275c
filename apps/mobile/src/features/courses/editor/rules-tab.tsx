import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/ui/notice';
import { NumberField } from '@/ui/number-field';
import { Section } from '@/ui/section';
import type { TabProps } from './tab-props';

export function RulesTab({ course, control }: TabProps): ReactNode {
  const { t } = useTranslation();
  const { minAttendancePct, minScorePct } = useWatch({ control, name: 'completionRule' });
  const canBeAttended = course.sessions.some(
    ({ type, status }) => type !== 'archive' && status !== 'cancelled',
  );
  return (
    <Section
      gap="lg"
      title={t('courses.editor.completion')}
      detail={t('courses.editor.completionDetail')}
    >
      <NumberField
        control={control}
        name="completionRule.minAttendancePct"
        label={t('courses.fields.minAttendance')}
        hint={t('courses.fields.minAttendanceHint')}
        suffix="%"
      />
      {minAttendancePct > 0 && !canBeAttended && (
        <Notice tone="warning" message={t('courses.editor.nothingToAttend')} />
      )}
      <NumberField
        control={control}
        name="completionRule.minScorePct"
        label={t('courses.fields.minScore')}
        hint={t('courses.fields.minScoreHint')}
        suffix="%"
      />
      {minScorePct > 0 && <Notice tone="warning" message={t('courses.editor.nothingToScore')} />}
    </Section>
  );
}
