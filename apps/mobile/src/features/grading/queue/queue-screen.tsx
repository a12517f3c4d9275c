import type { QueueEntry } from '@lectern/core/contract/grading';
import { sum } from '@lectern/core/rules/scoring';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useTabParam } from '@/platform/navigation/use-tab-param';
import { useApiQuery, usePagedQuery } from '@/platform/queries';
import { QueryListScreen } from '@/platform/query-list-screen';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { excerpt } from '@/ui/excerpt';
import { IconButton } from '@/ui/icon-button';
import { joinDetails } from '@/ui/join-details';
import { ListRow } from '@/ui/list-row';
import { TabStrip } from '@/ui/tab-strip';
import { useIsWide } from '@/ui/use-is-wide';
import { HandInBadge } from '../hand-in-badge';
import { withCount } from '../labels';
import { openHandIn, useFilterParams, type QueueFilter } from '../queue-filter';
import { ReleaseNotice } from '../release-notice';
import { ScopeChips } from './scope-chips';

const TABS = ['waiting', 'comments', 'held', 'released'] as const;
type Tab = (typeof TABS)[number];

/** Hand-ins and unanswered comments across my courses. */
export function QueueScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [tab, setTab] = useTabParam(TABS);
  const { courseId, assessmentId, late } = useFilterParams();
  const showsComments = tab === 'comments';
  const filter = { state: showsComments ? 'waiting' : tab, courseId, assessmentId, late } as const;

  const queue = usePagedQuery(api.grading.queue, filter, { enabled: !showsComments });
  const comments = usePagedQuery(api.comments.unanswered, { courseId, assessmentId });
  const workload = useApiQuery(api.grading.workload).data?.items ?? [];
  const inScope = workload
    .filter((work) => !courseId || work.courseId === courseId)
    .filter((work) => !assessmentId || work.assessmentId === assessmentId);

  const counts = {
    waiting: sum(inScope.map((work) => (late ? work.waitingLate : work.waiting))),
    held: sum(inScope.map((work) => (late ? work.heldLate : work.held))),
    released: undefined,
    comments: comments.hasNextPage ? `${comments.data?.length}+` : comments.data?.length,
  };
  const tabs = TABS.map((value) => ({
    value,
    label: withCount(t(`grading.queue.tabs.${value}`), counts[value]),
  }));
  const places = [...workload, ...(queue.data ?? []), ...(comments.data ?? [])];

  const frame = {
    title: t('grading.title'),
    subtitle: t(tab === 'released' ? 'grading.queue.newestFirst' : 'grading.queue.oldestFirst'),
    actions: assessmentId && (
      <IconButton
        icon="people-outline"
        label={t('grading.queue.roster')}
        onPress={() => router.push(`/assessments/${assessmentId}/roster`)}
      />
    ),
    toolbar: (
      <>
        <TabStrip label={t('grading.queue.show')} options={tabs} value={tab} onChange={setTab} />
        <ScopeChips filter={filter} places={places} offersLate={!showsComments} />
      </>
    ),
    empty: <NothingHere tab={tab} isFiltered={Boolean(courseId ?? assessmentId ?? late)} />,
  };

  if (showsComments) {
    return (
      <QueryListScreen
        {...frame}
        query={comments}
        renderItem={(comment) => (
          <ListRow
            leading={<Avatar name={comment.authorName} />}
            title={joinDetails(comment.authorName, comment.title)}
            detail={excerpt(comment.body)}
            onPress={() => router.push(`/grading/${comment.submissionId}?comments=1`)}
          />
        )}
      />
    );
  }

  const first = tab === 'waiting' && !queue.isPlaceholderData ? queue.data?.[0] : undefined;
  const spansCourses = !courseId && new Set(places.map((place) => place.courseId)).size > 1;
  const held = tab === 'held' && !late ? inScope.filter((work) => work.held > 0) : [];
  const start = first && (
    <Button label={t('grading.queue.start')} onPress={() => openHandIn(first.id, filter)} />
  );
  return (
    <QueryListScreen
      {...frame}
      query={queue}
      actions={
        <>
          {frame.actions}
          {isWide && start}
        </>
      }
      footer={!isWide && start}
      listHeader={
        held.length > 0 &&
        held.map(({ assessmentId: id, held: count, title }) => (
          <ReleaseNotice key={id} assessmentId={id} count={count} detail={title} />
        ))
      }
      renderItem={(entry) => <QueueRow entry={entry} filter={filter} showsCourse={spansCourses} />}
    />
  );
}

function QueueRow(props: {
  entry: QueueEntry;
  filter: QueueFilter;
  showsCourse: boolean;
}): ReactNode {
  const { entry, filter, showsCourse } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { memberName, title, courseTitle, attempt, submittedAt, lateSeconds, scorePct } = entry;
  const when = joinDetails(
    submittedAt && format.dateTime(submittedAt),
    attempt > 1 && t('grading.attempt', { number: attempt }),
  );
  return (
    <ListRow
      leading={<Avatar name={memberName} />}
      title={memberName}
      detail={`${joinDetails(title, showsCourse && courseTitle)}\n${when}`}
      badge={(lateSeconds > 0 || scorePct !== null) && <HandInBadge attempt={entry} />}
      onPress={() => openHandIn(entry.id, filter)}
    />
  );
}

function NothingHere({ tab, isFiltered }: { tab: Tab; isFiltered: boolean }): ReactNode {
  const { t } = useTranslation();
  if (isFiltered) {
    const noFilter = { courseId: undefined, assessmentId: undefined, late: undefined };
    return (
      <EmptyState
        icon="filter-outline"
        title={t('grading.queue.noMatches')}
        action={{ label: t('grading.queue.clear'), onPress: () => router.setParams(noFilter) }}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title={t(`grading.queue.empty.${tab}`)}
      message={t('grading.queue.emptyMessage')}
      action={{ label: t('grading.queue.courses'), onPress: () => router.navigate('/courses') }}
    />
  );
}
