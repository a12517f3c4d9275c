import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useNow } from '@/platform/clock';
import { useTabParam } from '@/platform/navigation/use-tab-param';
import { isOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { ActionMenu } from '@/ui/action-menu';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { ListScreen } from '@/ui/list-screen';
import { TabStrip } from '@/ui/tab-strip';
import { MINUTE_TICK_MS } from '../deadline';
import { byUrgency, FILTERS, matches, type Filter, type MyWork } from './filters';
import { WorkRow } from './work-row';

export function HomeworkScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.assessments.mine);
  const now = useNow(MINUTE_TICK_MS);
  const [filter, setFilter] = useTabParam(FILTERS);
  const [courseId, setCourseId] = useState<string>();

  const all = query.data?.items ?? [];
  const courses = new Map(all.map((work) => [work.courseId, work.courseTitle]));
  const courseTitle = courses.get(courseId ?? '');
  const inCourse = courseTitle ? all.filter((work) => work.courseId === courseId) : all;
  const under = (which: Filter): MyWork[] => inCourse.filter((work) => matches(which, work, now));
  // What is still to do comes most pressing first, and what is past latest first.
  const items = filter === 'open' ? byUrgency(under(filter)) : under(filter).reverse();

  return (
    <ListScreen
      title={t('navigation.homework')}
      subtitle={courseTitle ?? t('submissions.list.allCourses')}
      actions={courses.size > 1 && <CourseFilter courses={courses} onChoose={setCourseId} />}
      toolbar={
        <TabStrip<Filter>
          label={t('submissions.list.show')}
          value={filter}
          onChange={setFilter}
          options={FILTERS.map((value) => ({
            value,
            label: t(`submissions.list.filters.${value}`),
          }))}
        />
      }
      items={items}
      keyOf={(work) => work.id}
      renderItem={(work) => <WorkRow work={work} />}
      empty={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="checkmark-done-outline"
              title={t(`submissions.list.empty.${filter}`)}
              message={t('submissions.list.emptyMessage')}
            />
          )}
        </QueryView>
      }
      onRefresh={() => isOnline() && query.refetch()}
    />
  );
}

interface FilterProps {
  /** Titles by id. */
  courses: Map<string, string>;
  onChoose: (courseId: string | undefined) => void;
}

function CourseFilter({ courses, onChoose }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('submissions.list.chooseCourse');
  const actions = [
    { label: t('submissions.list.allCourses'), onPress: () => onChoose(undefined) },
    ...[...courses].map(([id, title]) => ({ label: title, onPress: () => onChoose(id) })),
  ];
  return (
    <>
      <IconButton icon="filter-outline" label={label} onPress={() => setIsOpen(true)} />
      <ActionMenu
        title={label}
        actions={actions}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
