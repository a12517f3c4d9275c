import { registerMarks } from '@lectern/core/rules/completion';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sessionTitle } from '@/features/sessions/labels';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { ExportButton } from '../parts/export-button';
import { explain } from '../parts/how-button';
import { PillBars } from '../parts/pill-bars';
import { courseTab } from './course-tab';
import { EmptyTab } from './empty-tab';
import { explainDetails } from './explain-details';
import type { GridColumn } from './grid/columns';
import { PeopleGrid } from './grid/people-grid';
import { flagMark, percentMark, registerMark, tallyMark } from './marks';
import { percentBar } from './percent-bar';
import type { Loaded, Report } from './report';

type Column = GridColumn<Report<'attendance'>['rows'][number]>;

/** Lowest first puts those who were not there at the top. */
const ranks = { absent: 0, excused: 1, late: 2, present: 3 };

function openRegister(sessionId: string): void {
  router.push(`/sessions/${sessionId}/register`);
}

function Attendance({ report, filter, onRefresh }: Loaded<'attendance'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { sessions, rows } = report;
  if (sessions.length === 0) return <EmptyTab tab="attendance" onRefresh={onRefresh} />;

  const overall: Column = {
    title: t('reportDetails.attendance.attended'),
    isOverall: true,
    markOf: (row) => percentMark(row.attendancePct),
    rankOf: (row) => row.attendancePct,
    total: percentMark(report.attendancePct),
  };
  const columns = sessions.map((session, index): Column => ({
    title: sessionTitle(session),
    detail: `${format.weekday(session.startsAt)} ${format.dayAndMonth(session.startsAt)}`,
    markOf: (row) => registerMark(row.marks[index]),
    rankOf({ marks }) {
      const mark = marks[index];
      return mark ? ranks[mark] : null;
    },
    total: {
      ...(session.hasRegister ? percentMark(session.attendancePct) : registerMark(null)),
      onPress: () => openRegister(session.id),
    },
  }));
  const latest = sessions.findLast(({ hasRegister }) => hasRegister);
  const bars = sessions.map(({ id, startsAt, attendancePct }) => ({
    ...percentBar(format.dayAndMonth(startsAt), attendancePct, () => openRegister(id)),
    stressed: id === latest?.id,
  }));
  const perSession = t('reportDetails.attendance.perSession');

  return (
    <PeopleGrid
      label={t('reports.tabs.attendance')}
      rows={rows}
      columns={[overall, ...columns]}
      totalLabel={perSession}
      totalsTitle={perSession}
      totalsChart={<PillBars overTime bars={bars} max={100} />}
      totalsExport={
        <ExportButton
          report="attendance"
          filter={filter}
          params={{ table: 'sessions' }}
          title={perSession}
          label={t('reportDetails.attendance.export')}
        />
      }
      glanceOf={({ marks }) =>
        tallyMark('absent', marks.filter((mark) => mark === 'absent').length)
      }
      legend={registerMarks.map(flagMark)}
      how={[...explain('attendance'), ...explainDetails('sessionRate')]}
      onRefresh={onRefresh}
    />
  );
}

export const AttendanceTab = courseTab(api.reports.attendance, Attendance);
