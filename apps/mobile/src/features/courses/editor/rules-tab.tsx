import { findWarnings, type WarningCode } from '@lectern/core/rules/publishing';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { STANDARD_DESIGN, useTemplateOptions } from '@/features/certificates/use-template-options';
import { serverNow } from '@/platform/clock';
import { ChoiceInput } from '@/ui/choice-field';
import { Notice } from '@/ui/notice';
import { NumberField } from '@/ui/number-field';
import { Section } from '@/ui/section';
import { useField } from '@/ui/use-field';
import type { TabProps } from './tab-props';
import type { CourseValues } from './use-course-form';

const ALL = 'all';

export function RulesTab(props: TabProps): ReactNode {
  const { t } = useTranslation();
  const { course, control, disabled } = props;
  const completionRule = useWatch({ control, name: 'completionRule' });
  const warnings = findWarnings({ ...course, completionRule }, serverNow());
  const warnsOf = (wanted: WarningCode): boolean => warnings.some(({ code }) => code === wanted);
  return (
    <Section
      gap="xl"
      title={t('courses.editor.completion')}
      detail={t('courses.editor.completionDetail')}
    >
      <NumberField
        control={control}
        disabled={disabled}
        name="completionRule.minAttendancePct"
        label={t('courses.fields.minAttendance')}
        hint={t('courses.fields.minAttendanceHint')}
        suffix="%"
      />
      {warnsOf('nothingToAttend') && (
        <Notice tone="warning" message={t('courses.editor.nothingToAttend')} />
      )}
      <NumberField
        control={control}
        disabled={disabled}
        name="completionRule.minScorePct"
        label={t('courses.fields.minScore')}
        hint={t('courses.fields.minScoreHint')}
        suffix="%"
      />
      {warnsOf('nothingToScore') && (
        <Notice tone="warning" message={t('courses.editor.nothingToScore')} />
      )}
      <ExamsField {...props} />
      <TemplateField {...props} />
    </Section>
  );
}

function TemplateField({ control, disabled }: TabProps): ReactNode {
  const { t } = useTranslation();
  const options = useTemplateOptions();
  const { value, onChange, error } = useField<string, CourseValues, CourseValues>({
    control,
    name: 'certificateTemplateId',
  });
  return (
    <ChoiceInput<string>
      variant="chips"
      label={t('courses.fields.certificateTemplate')}
      options={options}
      value={value ?? STANDARD_DESIGN}
      onChange={(chosen) => onChange(chosen === STANDARD_DESIGN ? null : chosen)}
      error={error}
      disabled={disabled}
    />
  );
}

function ExamsField({ course, control, disabled }: TabProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, error } = useField<string[], CourseValues, CourseValues>({
    control,
    name: 'completionRule.examIds',
  });
  const exams = course.assessments.filter(({ kind }) => kind === 'exam');
  if (exams.length === 0 && !value) return null;

  function choose(chosen: string[]): void {
    const named = exams.map(({ id }) => id).filter((id) => chosen.includes(id));
    const wantsAll = value && chosen.includes(ALL);
    onChange(wantsAll || named.length === 0 ? null : named);
  }

  return (
    <ChoiceInput<string>
      multiple
      variant="chips"
      label={t('courses.fields.examsThatCount')}
      options={[
        { value: ALL, label: t('courses.fields.allExams') },
        ...exams.map(({ id, title }) => ({ value: id, label: title })),
      ]}
      value={value ?? [ALL]}
      onChange={choose}
      error={error}
      disabled={disabled}
    />
  );
}
