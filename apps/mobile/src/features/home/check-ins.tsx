import { isCheckInTime } from '@lectern/core/rules/register';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sessionTitle } from '@/features/sessions/labels';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useApiQuery } from '@/platform/queries';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';

/** The registers of the sessions that are on, or just over. */
export function CheckIns({ now }: { now: Date }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const midnight = (days: number): string => addDays(startOfDay(now), days).toISOString();
  const { data } = useApiQuery(api.schedule.list, { from: midnight(-1), to: midnight(2) });
  const sessions = (data?.items ?? [])
    .filter((entry) => entry.kind === 'session')
    .filter((session) => isCheckInTime(session, now));
  if (sessions.length === 0) return null;

  return (
    <Section title={t('attendance.checkIn')}>
      {sessions.map((session) => (
        <ListRow
          key={session.id}
          icon="checkbox-outline"
          title={t('attendance.open')}
          detail={[sessionTitle(session), session.courseTitle, format.time(session.at)].join(' · ')}
          onPress={() => router.push(`/sessions/${session.id}/register`)}
        />
      ))}
    </Section>
  );
}
