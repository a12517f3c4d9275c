import type { ReplyOf } from '@lectern/core/client';
import type { Contract } from '@lectern/core/contract';
import type { CourseFilter } from '../parts/use-report-filter';

export type Report<Name extends keyof Contract['reports']> = ReplyOf<Contract['reports'][Name]>;

/** What a tab draws once its report has come. */
export interface Loaded<Name extends keyof Contract['reports']> {
  report: Report<Name>;
  filter: CourseFilter;
  onRefresh: () => unknown;
}
