import type { StaffCourse } from '@lectern/core/contract/courses';
import type { Control } from 'react-hook-form';
import type { CourseValues } from './use-course-form';

export interface FieldProps {
  /** The tabs share one form, so moving between them loses nothing. */
  control: Control<CourseValues>;
  /** An archived course is read-only. */
  disabled: boolean;
}

export interface TabProps extends FieldProps {
  /** As last saved. */
  course: StaffCourse;
}
