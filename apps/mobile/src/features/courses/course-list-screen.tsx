import type { RequestOf } from '@lectern/core/client';
import type { Contract } from '@lectern/core/contract';
import type { CourseProgress } from '@lectern/core/contract/progress';
import type { ReactNode } from 'react';
import { api } from '@/platform/api';
import { usePagedQuery } from '@/platform/queries';
import { QueryListScreen } from '@/platform/query-list-screen';
import { useMe } from '@/platform/sign-in';
import type { ScreenFrameProps } from '@/ui/screen-frame';
import { useIsWide } from '@/ui/use-is-wide';
import { CourseCard } from './course-card';

type Props = ScreenFrameProps & {
  filter: RequestOf<Contract['courses']['list']>;
  listHeader?: ReactNode;
  empty: ReactNode;
  /** By course id. */
  progress?: Map<string, CourseProgress>;
};

/** What the catalogue, My courses and the staff's list have in common. */
export function CourseListScreen({ filter, progress, ...screen }: Props): ReactNode {
  return (
    <QueryListScreen
      {...screen}
      query={usePagedQuery(api.courses.list, filter)}
      subtitle={useMe().institution.name}
      columns={useIsWide() ? 2 : 1}
      renderItem={(course) => <CourseCard course={course} progress={progress?.get(course.id)} />}
    />
  );
}
