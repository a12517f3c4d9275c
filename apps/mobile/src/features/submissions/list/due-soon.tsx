import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { Section } from '@/ui/section';
import { byUrgency, canWait, matches, type MyWork } from './filters';
import { WorkRow } from './work-row';

const SHOWN = 4;

/** The most pressing work. */
export function useDueSoon(now: Date): MyWork[] {
  const { data } = useApiQuery(api.assessments.mine);
  const due = data?.items.filter((work) => matches('open', work, now) && !canWait(work)) ?? [];
  // A backlog must not push out what can still be done in time.
  const backlog = due.filter((work) => work.standing === 'missing').slice(0, -1);
  return byUrgency(due.filter((work) => !backlog.includes(work))).slice(0, SHOWN);
}

export function DueSoon({ items }: { items: MyWork[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section
      title={t('submissions.list.dueSoon')}
      action={{ label: t('submissions.list.seeAll'), onPress: () => router.navigate('/homework') }}
    >
      {items.map((work) => (
        <WorkRow key={work.id} work={work} />
      ))}
    </Section>
  );
}
