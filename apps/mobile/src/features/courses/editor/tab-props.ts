import type { StaffCourse } from '@lectern/core/contract/courses';
import type { CourseControl } from '../course-form';

export interface TabProps {
  /** As last saved. */
  course: StaffCourse;
  /** The tabs share one form, so moving between them loses nothing. */
  control: CourseControl;
}
