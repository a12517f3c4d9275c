import type { PersonFigures } from '@lectern/core/contract/report-parts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { formatPercent } from '@/platform/format';
import { useApiQuery } from '@/platform/queries';
import { ChipGroup } from '@/ui/chip';
import { PeopleTable } from '../parts/people-table';
import { bandLabel } from '../parts/pill-bars';
import { ReportBody } from '../parts/report-body';
import type { Filter } from '../parts/use-report-filter';
import { BehindFrame, Workings } from './behind-frame';
import { usePersonColumns } from './person-columns';
import { peopleViews, type PeopleView, type PeopleViewName } from './views';

interface Props {
  name: PeopleViewName;
  filter: Filter;
  band: number | undefined;
}

const courseOf = (person: PersonFigures): string => person.courseTitle;

export function PeopleBehind({ name, filter, band }: Props): ReactNode {
  const { t } = useTranslation();
  const { topic, segment, sides, percent, sortBy }: PeopleView = peopleViews[name];
  const query = useApiQuery(api.reports.summary, { ...filter, segment, band });
  const columns = usePersonColumns(
    topic === 'active' || topic === 'funnel' ? 'lastActive' : sortBy,
  );

  function headcount(people: PersonFigures[]): string {
    // Across courses a person has a row in each, but is counted once among the active.
    const count =
      name === 'active' ? new Set(people.map((row) => row.memberId)).size : people.length;
    return t('reports.participantCount', { count });
  }

  return (
    <BehindFrame
      title={t(`reports.views.${name}`, { band: bandLabel(band ?? 0) })}
      report="summary"
      filter={filter}
      params={{ segment, band }}
      toolbar={
        sides && (
          <ChipGroup
            tabs
            label={t('reports.views.show')}
            options={sides.map((value) => ({ value, label: t(`reports.views.${value}`) }))}
            value={segment}
            onChange={(view) => router.setParams({ view })}
          />
        )
      }
    >
      <ReportBody query={query}>
        {(summary, refresh) => (
          <PeopleTable
            rows={summary.people}
            columns={columns}
            order={sortBy && { by: t(`reports.columns.${sortBy}`) }}
            detailOf={filter.courseId ? undefined : courseOf}
            header={
              <Workings
                topic={topic}
                figure={percent ? formatPercent(summary[percent]) : headcount(summary.people)}
              />
            }
            onRefresh={refresh}
          />
        )}
      </ReportBody>
    </BehindFrame>
  );
}
