import type { StaffCourse } from '@lectern/core/contract/courses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STANDARD_DESIGN, useTemplateOptions } from '@/features/certificates/use-template-options';
import { ConflictSheet } from '@/platform/autosave/conflict-sheet';
import { pick } from '@/platform/autosave/edits';
import { useMe } from '@/platform/sign-in';
import { useToast } from '@/ui/overlay-provider';
import { Text } from '@/ui/text';
import { modeLabel } from '../labels';
import { CoverPicture } from './cover-field';
import { useTeam } from './trainers-field';
import {
  partsOf,
  toFormValues,
  type CourseForm,
  type CourseValues,
  type PartName,
} from './use-course-form';

interface Props {
  course: StaffCourse;
  editor: CourseForm;
  part: PartName;
  onClose: () => void;
}

/** Lets the user choose between their edit and a colleague's. Undo brings back the other. */
export function Conflict({ course, editor, part, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { timeZone } = useMe().institution;
  const mine = editor.form.getValues();
  const theirs = toFormValues(course, timeZone);

  function settle(outcome: 'keptMine' | 'tookTheirs'): void {
    const { fields } = partsOf(course, timeZone)[part];
    const givenUp = pick(outcome === 'keptMine' ? theirs : mine, fields);
    if (outcome === 'keptMine') editor.keepMine(part);
    else editor.discard(part);
    onClose();
    toast(t(`autosave.${outcome}`), {
      action: { label: t('common.undo'), onPress: () => editor.enter(givenUp) },
    });
  }

  return (
    <ConflictSheet
      label={t(`courses.fields.${part}`)}
      mine={<PartValue course={course} part={part} values={mine} />}
      theirs={<PartValue course={course} part={part} values={theirs} />}
      onKeepMine={() => settle('keptMine')}
      onTakeTheirs={() => settle('tookTheirs')}
      onClose={onClose}
    />
  );
}

function PartValue({
  course,
  part,
  values,
}: Pick<Props, 'course' | 'part'> & { values: CourseValues }): ReactNode {
  const { t } = useTranslation();
  const templates = useTemplateOptions();
  const team = useTeam(course);
  if (part === 'cover') return <CoverPicture assetId={values.coverAssetId} />;

  const { examIds, ...thresholds } = values.completionRule;
  const exams = course.assessments.filter(({ id }) => examIds?.includes(id));
  const lines: Record<typeof part, (string | number | null)[]> = {
    title: [values.title],
    mode: [modeLabel(values.mode)],
    trainers: team.filter(({ id }) => values.trainerIds.includes(id)).map(({ name }) => name),
    description: [values.description],
    outcomes: values.outcomes,
    price: [values.price ? `${values.price} ${values.currency}` : t('courses.free')],
    capacity: [values.capacity],
    salesClose: [values.salesCloseOn],
    certificateTemplate: templates
      .filter(({ value }) => value === (values.certificateTemplateId ?? STANDARD_DESIGN))
      .map(({ label }) => label),
    completionRule: [
      t('courses.editor.ruleSummary', thresholds),
      ...exams.map(({ title }) => title),
    ],
  };
  return <Text selectable>{lines[part].join('\n') || t('courses.editor.empty')}</Text>;
}
