import type { StaffAssessment } from '@lectern/core/contract/assessments';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessagePeopleButton } from '@/features/announcements/message-people-button';
import { api } from '@/platform/api';
import { useTabParam } from '@/platform/navigation/use-tab-param';
import { isOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen, QueryView } from '@/platform/query-view';
import { EmptyState } from '@/ui/empty-state';
import { ListScreen } from '@/ui/list-screen';
import { SearchInput } from '@/ui/search-input';
import { TabStrip } from '@/ui/tab-strip';
import { withCount } from '../labels';
import { hasDraft, isIn, isNamed, rosterFilters } from './filters';
import { GradeButtons } from './grade-buttons';
import { PersonSheets, type OpenFor } from './person-sheets';
import { RegradeSheet } from './regrade-sheet';
import { RosterMenu } from './roster-menu';
import { RosterRow } from './roster-row';
import { RosterSummary } from './roster-summary';

/** Where each participant stands with one homework or exam. A survey is anonymous, so it has none. */
export function RosterScreen({ assessmentId }: { assessmentId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.assessments.get, { id: assessmentId });
  return (
    <QueryScreen query={query} title={t('grading.title')} back="/grading">
      {(assessment) => {
        if (assessment.view !== 'staff') return null;
        if (assessment.kind === 'survey')
          return <Redirect href={`/assessments/${assessmentId}/edit`} />;
        return <Roster assessment={assessment} />;
      }}
    </QueryScreen>
  );
}

function Roster({ assessment }: { assessment: StaffAssessment }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.grading.roster, { id: assessment.id });
  const { regrade } = useLocalSearchParams<{ regrade?: string }>();
  const [filter, setFilter] = useTabParam(rosterFilters);
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<OpenFor>();

  const people = query.data?.items ?? [];
  const shown = people.filter((entry) => isIn[filter](entry) && isNamed(entry, search));
  const filters = rosterFilters.flatMap((value) => {
    const count = people.filter(isIn[value]).length;
    const label = withCount(t(`grading.roster.filters.${value}`), count);
    return count > 0 || value === filter ? { value, label } : [];
  });

  function showEveryone(): void {
    setSearch('');
    setFilter('all');
  }

  const empty =
    people.length > 0 ? (
      <EmptyState
        icon="search-outline"
        title={t('grading.roster.noMatches')}
        action={{ label: t('grading.roster.showAll'), onPress: showEveryone }}
      />
    ) : (
      <EmptyState
        icon="people-outline"
        title={t('grading.roster.empty')}
        action={{
          label: t('grading.roster.participants'),
          onPress: () => router.push(`/courses/${assessment.courseId}/participants`),
        }}
      />
    );

  return (
    <>
      <ListScreen
        title={assessment.title}
        subtitle={assessment.courseTitle}
        back={`/courses/${assessment.courseId}/edit`}
        actions={<RosterMenu assessment={assessment} people={people} />}
        footer={people.some(isIn.waiting) && <GradeButtons assessment={assessment} />}
        listHeader={
          people.length > 0 && (
            <>
              <RosterSummary assessment={assessment} people={people} />
              <SearchInput label={t('grading.roster.search')} value={search} onChange={setSearch} />
              <TabStrip
                label={t('grading.queue.show')}
                options={filters}
                value={filter}
                onChange={setFilter}
              />
              {(filter === 'missing' || filter === 'open') && (
                <MessagePeopleButton memberIds={shown.map(({ id }) => id)} />
              )}
            </>
          )
        }
        items={shown}
        keyOf={(entry) => entry.id}
        renderItem={(entry) => (
          <RosterRow
            assessmentId={assessment.id}
            entry={entry}
            onMore={() => setChosen({ person: entry, sheet: 'menu' })}
          />
        )}
        empty={<QueryView query={query}>{() => empty}</QueryView>}
        onRefresh={() => isOnline() && query.refetch()}
      />
      {chosen && <PersonSheets assessment={assessment} open={chosen} onChange={setChosen} />}
      {regrade && (
        <RegradeSheet
          running={people.filter(hasDraft).length}
          assessmentId={assessment.id}
          onClose={() => router.setParams({ regrade: undefined })}
        />
      )}
    </>
  );
}
