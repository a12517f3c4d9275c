import type { Course, PreviewAudience } from '@lectern/core/contract/courses';
import type { Entry } from '@lectern/core/rules/outline';
import { readingOrder } from '@lectern/core/rules/progress';
import type { UseQueryResult } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeEntry } from '@/features/syllabus/describe-entry';
import { editorOf } from '@/features/syllabus/editor-of';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { joinDetails } from '@/ui/join-details';
import { Columns, Stack } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useFitsHeader } from '@/ui/use-fits-header';
import { useIsWide } from '@/ui/use-is-wide';
import { EntryRow } from './entry-row';
import { ItemPager } from './item-pager';
import { MaterialContent } from './material-content';
import { PreviewedAs } from './previewed-as';
import { PreviewedWork } from './previewed-work';
import { SessionContent } from './session-content';
import { useCourseHref, useEntryHref } from './use-entry-href';
import { usePartInCourse } from './use-part-in-course';
import { useRecordOpening } from './use-record-opening';

// How many items are listed around the open one.
const NEARBY_BEFORE = 2;
const NEARBY_AFTER = 5;

interface Props {
  id: string;
  courseId?: string;
  /** For staff, who see the item as these people would. */
  audience?: PreviewAudience;
}

/** A material or a session. An address that does not name the course costs one more request. */
export function ViewerScreen({ id, courseId, audience }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.progress.get, { id }, { enabled: !courseId });
  if (courseId) {
    return (
      <PreviewedAs value={audience}>
        <InCourse id={id} courseId={courseId} />
      </PreviewedAs>
    );
  }
  return (
    <QueryScreen query={query} title={t('progress.viewer.title')} back="/">
      {(item) => <InCourse id={id} courseId={item.courseId} />}
    </QueryScreen>
  );
}

function InCourse({ id, courseId }: { id: string; courseId: string }): ReactNode {
  const { t } = useTranslation();
  const audience = use(PreviewedAs);
  const entryHref = useEntryHref();
  const own = useApiQuery(api.courses.get, { id: courseId }, { enabled: !audience });
  const previewed = useApiQuery(
    api.courses.preview,
    { id: courseId, as: audience ?? 'visitor' },
    { enabled: Boolean(audience) },
  );
  const query: UseQueryResult<Course> = audience ? previewed : own;
  const frame = { title: t('progress.viewer.title'), back: useCourseHref(courseId) };

  function draw(course: Course): ReactNode {
    const entries = readingOrder(course);
    const entry = entries.find(({ item }) => item.id === id && !item.locked);
    if (entry?.kind === 'assessment' && !audience) return <Redirect href={entryHref(entry)} />;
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
  entry: Entry;
}

function Viewer({ course, entries, entry }: ViewerProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { title } = describeEntry(entry, useFormat());
  const fitsHeader = useFitsHeader(title);
  const { id, sectionId, done } = entry.item;
  const mayEdit = course.view === 'staff' && course.status !== 'archived';
  const { isTracked, isVisitor, mayJoin } = usePartInCourse(course);
  const viewing = { id, title, isTracked, onOpen: useRecordOpening(id, isTracked) };
  const section = course.sections.find((each) => each.id === sectionId);
  const coursePage = useCourseHref(course.id);

  return (
    <Screen
      title={fitsHeader ? title : t('progress.viewer.title')}
      subtitle={joinDetails(course.title, section?.title)}
      back={coursePage}
      actions={
        mayEdit ? (
          <IconButton
            icon="create-outline"
            label={t('progress.viewer.edit', { title })}
            onPress={() => router.push(editorOf(entry))}
          />
        ) : (
          done && <Badge tone="good" label={t('progress.done')} />
        )
      }
      footer={<ItemPager entries={entries} current={entry.item} />}
    >
      {!fitsHeader && (
        <Text variant="heading" level={2}>
          {title}
        </Text>
      )}
      <Columns weights={[5, 3]}>
        <Stack gap="xl">
          {entry.kind === 'session' && (
            <SessionContent
              viewing={viewing}
              session={entry.item}
              attached={entry.attached}
              mayJoin={mayJoin}
            />
          )}
          {entry.kind === 'material' && <MaterialContent viewing={viewing} material={entry.item} />}
          {entry.kind === 'assessment' && <PreviewedWork entry={entry} />}
          {isVisitor && (
            <Notice
              tone="note"
              message={t('progress.preview')}
              detail={t('progress.viewer.previewDetail')}
              onPress={() => router.dismissTo(coursePage)}
            />
          )}
        </Stack>
        {(isWide || entry.kind !== 'session') && <Nearby entries={entries} id={id} />}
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
