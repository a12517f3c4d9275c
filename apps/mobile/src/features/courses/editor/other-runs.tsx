import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useApiQuery } from '@/platform/queries';
import { joinDetails } from '@/ui/join-details';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { StatusBadge } from '../status-badge';

/** Shows nothing until the course is known to have another run. */
export function OtherRuns({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const runs = useApiQuery(api.copies.otherRuns, { id: courseId }).data?.items ?? [];
  if (runs.length === 0) return null;

  return (
    <Section title={t('copies.otherRuns')}>
      {runs.map(({ id, title, startsAt, seatsTaken, status }) => (
        <ListRow
          key={id}
          title={title}
          detail={joinDetails(
            startsAt ? t('syllabus.from', { date: format.date(startsAt) }) : t('copies.undated'),
            t('copies.people', { count: seatsTaken ?? 0 }),
          )}
          badge={<StatusBadge status={status} />}
          onPress={() => router.push(`/courses/${id}/edit`)}
        />
      ))}
    </Section>
  );
}
