import type { ComponentType } from 'react';
import type { en } from '@/locales/en';
import { AttentionTab } from './attention/attention-tab';
import { OverviewTab } from './overview/overview-tab';
import { AttendanceTab } from './details/attendance';
import { EngagementTab } from './details/engagement/engagement';
import { GradebookTab } from './details/gradebook';
import { OutcomesTab } from './details/outcomes';
import { QuestionsTab } from './details/questions/assessments';
import { SurveysTab } from './details/surveys/surveys';
import type { ReportName } from './parts/export-button';
import type { CourseFilter, Filter } from './parts/use-report-filter';

/** A tab is the whole body under the toolbar, and scrolls itself: see `ReportBody`. */
export type ReportTab = {
  name: keyof typeof en.reports.tabs;
  /** The report that the header's Export CSV saves. */
  csv: ReportName | ((filter: Filter) => ReportName);
} & (
  | { Body: ComponentType<{ filter: Filter }> }
  /** For a report that needs a course. Without one, the screen asks for it. */
  | { CourseBody: ComponentType<{ filter: CourseFilter }> }
);

export const tabs: [ReportTab, ...ReportTab[]] = [
  {
    name: 'overview',
    csv: ({ courseId }) => (courseId ? 'summary' : 'institution'),
    Body: OverviewTab,
  },
  { name: 'attention', csv: 'attention', Body: AttentionTab },
  { name: 'gradebook', csv: 'gradebook', CourseBody: GradebookTab },
  { name: 'attendance', csv: 'attendance', CourseBody: AttendanceTab },
  { name: 'questions', csv: 'assessments', CourseBody: QuestionsTab },
  { name: 'outcomes', csv: 'outcomes', CourseBody: OutcomesTab },
  { name: 'engagement', csv: 'engagement', CourseBody: EngagementTab },
  { name: 'surveys', csv: 'surveys', CourseBody: SurveysTab },
];
