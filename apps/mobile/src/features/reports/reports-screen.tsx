import type { Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/empty-state';
import { Stack } from '@/ui/layout';
import { ScreenFrame } from '@/ui/screen-frame';
import { TabStrip } from '@/ui/tab-strip';
import { useIsWide } from '@/ui/use-is-wide';
import { HeaderActions } from './header-actions';
import { CoursePicker, FilterBar } from './parts/filter-bar';
import { ReportScroll } from './parts/report-body';
import { useFilterWords } from './parts/use-filter-words';
import { useReportFilter, type Filter } from './parts/use-report-filter';
import { tabs, type ReportTab } from './tabs';

/** With `back` it has been opened over another screen, and has no menu button. */
export function ReportsScreen({ back }: { back?: Href }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { filter, tab: tabName, setFilter } = useReportFilter();
  const { summary } = useFilterWords(filter);
  const tab = tabs.find(({ name }) => name === tabName) ?? tabs[0];
  const hasReport = 'Body' in tab || filter.courseId !== undefined;

  return (
    <ScreenFrame
      title={t('navigation.reports')}
      back={back}
      // A phone's header has no room to repeat the pickers, but there the group's shows only an icon.
      subtitle={isWide ? summary : filter.group}
      actions={hasReport && <HeaderActions tab={tab} filter={filter} />}
      toolbar={
        <Stack gap="sm">
          <FilterBar />
          <TabStrip
            label={t('navigation.reports')}
            options={tabs.map(({ name }) => ({ value: name, label: t(`reports.tabs.${name}`) }))}
            value={tab.name}
            onChange={(name) => setFilter({ tab: name })}
          />
        </Stack>
      }
    >
      <TabBody key={filter.courseId} tab={tab} filter={filter} />
    </ScreenFrame>
  );
}

function TabBody({ tab, filter }: { tab: ReportTab; filter: Filter }): ReactNode {
  const { courseId } = filter;
  if ('Body' in tab) return <tab.Body filter={filter} />;
  return courseId ? <tab.CourseBody filter={{ ...filter, courseId }} /> : <AskForCourse />;
}

function AskForCourse(): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <ReportScroll>
      <EmptyState
        icon="library-outline"
        title={t('reports.needsCourse')}
        action={{ label: t('reports.chooseCourse'), onPress: () => setOpen(true) }}
      />
      {open && <CoursePicker onClose={() => setOpen(false)} />}
    </ReportScroll>
  );
}
