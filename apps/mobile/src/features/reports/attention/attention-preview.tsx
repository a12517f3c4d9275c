import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { Section } from '@/ui/section';
import { filterParams, type Filter } from '../parts/use-report-filter';
import { AttentionRow } from './attention-row';

const SHOWN = 3;
/** Home is returned to all day, and this list changes slowly. A write still refreshes it. */
const FRESH_MS = 60_000;

/** The top of the attention list. It takes no room while there is nobody on it. */
export function AttentionPreview({ filter }: { filter: Filter }): ReactNode {
  const { t } = useTranslation();
  const request = { ...filter, limit: SHOWN };
  const { data } = useApiQuery(api.reports.attention, request, { staleTime: FRESH_MS });
  if (!data?.total) return null;

  const params = { ...filterParams(filter), tab: 'attention' };
  const seeAll = {
    label: t('reports.attention.seeAll', { count: data.total }),
    onPress: () => router.navigate({ pathname: '/reports', params }),
  };
  return (
    <Section title={t('reports.tabs.attention')} action={seeAll}>
      {data.people.map((person) => (
        <AttentionRow
          key={person.memberId + person.courseId}
          brief
          person={person}
          namesCourse={!filter.courseId}
        />
      ))}
    </Section>
  );
}
