import { dayInput } from '@lectern/core/contract/fields';
import { router, useLocalSearchParams } from 'expo-router';

/** What a report is about, in the shape that its route takes. Days are the institution's. */
export interface Filter {
  courseId?: string;
  from?: string;
  to?: string;
  group?: string;
}

export type CourseFilter = Filter & { courseId: string };

type Params = { course?: string; from?: string; to?: string; group?: string; tab?: string };

interface ReportFilterState {
  filter: Filter;
  tab: string | undefined;
  /** Changes only what it is given; `undefined` clears. */
  setFilter: (change: Filter & { tab?: string }) => void;
}

/** A filter as the parameters of an address, for a link that keeps it. */
export function filterParams({ courseId, ...rest }: Filter): Params {
  const entries = Object.entries({ course: courseId, ...rest });
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/** The filter and the tab live in the address, so they outlast a reload and can be sent on. */
export function useReportFilter(): ReportFilterState {
  const { course, from, to, group, tab } = useLocalSearchParams<Params>();
  return {
    filter: {
      courseId: course || undefined,
      from: dayInput.safeParse(from).data,
      to: dayInput.safeParse(to).data,
      group: group || undefined,
    },
    tab,
    setFilter(change) {
      const { courseId, ...rest } = change;
      router.setParams('courseId' in change ? { ...rest, course: courseId } : rest);
    },
  };
}
