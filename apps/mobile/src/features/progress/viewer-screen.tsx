import type { Course } from '@lectern/core/contract/courses';
import type { Entry } from '@lectern/core/rules/outline';
import { readingOrder } from '@lectern/core/rules/progress';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeEntry, joinDetails } from '@/features/syllabus/describe-entry';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Columns, Stack } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/use-is-wide';
import { entryHref } from './entry-href';
import { EntryRow } from './entry-row';
import { ItemPager } from './item-pager';
import { MaterialContent } from './material-content';
import { partIn } from './part-in-course';
import { SessionContent } from './session-content';
import { useRecordOpening } from './use-record-opening';

// How many items are listed around the open one.
const NEARBY_BEFORE = 2;
const NEARBY_AFTER = 5;

/** A material or a session. An address that does not name the course costs one more request. */
export function ViewerScreen({ id, courseId }: { id: string; courseId?: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.progress.get, { id }, { enabled: !courseId });
  if (courseId) return <InCourse id={id} courseId={courseId} />;
  return (
    <QueryScreen query={query} title={t('progress.viewer.title')} back="/">
      {(item) => <InCourse id={id} courseId={item.courseId} />}
    </QueryScreen>
  );
}

function InCourse({ id, courseId }: { id: string; courseId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.courses.get, { id: courseId });
  const frame = { title: t('progress.viewer.title'), back: `/courses/${courseId}` } as const;

  function draw(course: Course): ReactNode {
    const entries = readingOrder(course);
    const entry = entries.find(({ item }) => item.id === id && !item.locked);
    if (entry?.kind === 'assessment') return <Redirect href={entryHref(entry)} />;
    if (entry) return <Viewer key={id} course={course} entries={entries} entry={entry} />;
    return (
      <Screen {...frame}>
        {/* The cached syllabus may be older than the item. */}
        {query.isFetching ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon="lock-closed-outline"
            title={t('progress.viewer.gone')}
            message={t('progress.viewer.goneDetail')}
            action={{
              label: t('progress.viewer.backToCourse'),
              onPress: () => router.dismissTo(frame.back),
            }}
          />
        )}
      </Screen>
    );
  }

  return (
    <QueryScreen query={query} {...frame}>
      {draw}
    </QueryScreen>
  );
}

interface ViewerProps {
  course: Course;
  entries: Entry[];
  entry: Exclude<Entry, { kind: 'assessment' }>;
}

function Viewer({ course, entries, entry }: ViewerProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { title } = describeEntry(entry, useFormat());
  const { id, sectionId, done } = entry.item;
  const { isEnrolled, isVisitor, mayJoin } = partIn(course);
  const isTracked = isEnrolled && course.status !== 'archived';
  const viewing = { id, title, isTracked, onOpen: useRecordOpening(id, isTracked) };
  const section = course.sections.find((each) => each.id === sectionId);
  const coursePage = `/courses/${course.id}` as const;

  return (
    <Screen
      title={title}
      subtitle={joinDetails(course.title, section?.title)}
      back={coursePage}
      actions={done && <Badge tone="good" label={t('progress.done')} />}
      footer={<ItemPager entries={entries} current={entry.item} />}
    >
      <Columns weights={[2, 1]}>
        <Stack gap="xl">
          {entry.kind === 'session' ? (
            <SessionContent
              viewing={viewing}
              session={entry.item}
              attached={entry.attached}
              mayJoin={mayJoin}
            />
          ) : (
            <MaterialContent viewing={viewing} material={entry.item} />
          )}
          {isVisitor && (
            <Notice
              tone="note"
              message={t('progress.preview')}
              detail={t('progress.viewer.previewDetail')}
              onPress={() => router.dismissTo(coursePage)}
            />
          )}
        </Stack>
        {(isWide || entry.kind === 'material') && <Nearby entries={entries} id={id} />}
      </Columns>
    </Screen>
  );
}

function Nearby({ entries, id }: { entries: Entry[]; id: string }): ReactNode {
  const { t } = useTranslation();
  const index = entries.findIndex(({ item }) => item.id === id);
  return (
    <Card role="navigation" aria-label={t('courses.detail.syllabus')}>
      <Text variant="label">{t('courses.detail.syllabus')}</Text>
      {entries.slice(Math.max(0, index - NEARBY_BEFORE), index + NEARBY_AFTER + 1).map((entry) => (
        <EntryRow
          key={entry.item.id}
          entry={entry}
          isCurrent={entry.item.id === id}
          navigate={router.replace}
        />
      ))}
    </Card>
  );
}
