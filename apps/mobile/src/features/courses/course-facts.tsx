import type { CourseSummary } from '@lectern/core/contract/courses';
import { salesHaveClosed } from '@lectern/core/rules/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { serverNow } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { Card } from '@/ui/card';
import { Fact } from '@/ui/fact';
import { modeIcons, modeLabel, seatsLabel, startLabel } from './labels';

export function CourseFacts({ course }: { course: CourseSummary }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const names = course.trainers.map(({ name }) => name).join(', ');
  const sessions = t('courses.sessionCount', { count: course.sessionCount });

  function sales(): string | null {
    if (!course.salesCloseAt || course.enrollment) return null;
    if (salesHaveClosed(course, serverNow())) return t('courses.salesClosed');
    return t('courses.salesClose', { when: format.dateTime(course.salesCloseAt) });
  }

  return (
    <Card>
      <Fact icon={modeIcons[course.mode]} text={`${modeLabel(course.mode)} · ${sessions}`} />
      <Fact icon="calendar-outline" text={startLabel(course, format)} />
      <Fact icon="person-outline" text={names && t('courses.detail.taughtBy', { names })} />
      <Fact icon="people-outline" text={seatsLabel(course)} />
      <Fact icon="hourglass-outline" text={sales()} />
    </Card>
  );
}
