import type { Entry } from '@lectern/core/rules/outline';
import { neighboursOf, readingOrder } from '@lectern/core/rules/progress';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeEntry } from '@/features/syllabus/describe-entry';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useApiQuery } from '@/platform/queries';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { useIsWide } from '@/ui/use-is-wide';
import { useCourseHref, useEntryHref } from './use-entry-href';

interface Props {
  /** The course's `readingOrder`. */
  entries: Entry[];
  current: { id: string; courseId: string };
  /** Secondary where the screen has a main action of its own. */
  variant?: 'primary' | 'secondary';
}

/** Previous and Next. Each takes this screen's place, so that Back still leads to the course. */
export function ItemPager({ entries, current, variant }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const grow = !useIsWide();
  const entryHref = useEntryHref();
  const coursePage = useCourseHref(current.courseId);
  const { previous, next } = neighboursOf(entries, current.id);
  return (
    <Inline justify={previous ? 'space-between' : 'flex-end'}>
      {previous && (
        <Button
          variant="secondary"
          icon="chevron-back"
          label={t('progress.viewer.previous')}
          accessibilityLabel={t('progress.viewer.previousNamed', {
            title: describeEntry(previous, format).title,
          })}
          onPress={() => router.replace(entryHref(previous))}
        />
      )}
      {next ? (
        <Button
          grow={grow}
          variant={variant}
          label={t('progress.viewer.next')}
          accessibilityLabel={t('progress.viewer.nextNamed', {
            title: describeEntry(next, format).title,
          })}
          onPress={() => router.replace(entryHref(next))}
          style={!grow && styles.forward}
        />
      ) : (
        <Button
          grow={grow}
          variant={variant}
          label={t('progress.viewer.backToCourse')}
          onPress={() => router.dismissTo(coursePage)}
        />
      )}
    </Inline>
  );
}

export function AssessmentPager({ current }: Pick<Props, 'current'>): ReactNode {
  const { data: course } = useApiQuery(api.courses.get, { id: current.courseId });
  return (
    course && <ItemPager entries={readingOrder(course)} current={current} variant="secondary" />
  );
}

const styles = StyleSheet.create({
  forward: { minWidth: 160 },
});
