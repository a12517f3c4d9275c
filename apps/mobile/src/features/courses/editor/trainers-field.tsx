import type { StaffCourse } from '@lectern/core/contract/courses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { useMe } from '@/platform/sign-in';
import { ChoiceField } from '@/ui/choice-field';
import type { FieldProps } from './tab-props';

const WHOLE_TEAM = { group: 'staff', limit: 1000 } as const;

/** Who can be named. Until the team has been read, that is those who already are. */
export function useTeam(course: StaffCourse): StaffCourse['trainers'] {
  const { data } = useApiQuery(api.members.list, WHOLE_TEAM);
  return data?.items.filter((member) => member.active) ?? course.trainers;
}

export function TrainersField({
  course,
  ...field
}: FieldProps & { course: StaffCourse }): ReactNode {
  const { t } = useTranslation();
  const { member } = useMe();
  const options = useTeam(course).map(({ id, name }) => ({
    value: id,
    label: name,
    // A trainer who left themselves out could no longer see the course.
    disabled: id === member.id && member.role !== 'admin',
  }));
  return (
    <ChoiceField
      {...field}
      multiple
      variant="chips"
      name="trainerIds"
      label={t('courses.fields.trainers')}
      hint={t('courses.fields.trainersHint')}
      options={options}
    />
  );
}
