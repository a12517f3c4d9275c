import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { Section } from '@/ui/section';
import type { Filter } from '../parts/use-report-filter';
import { AttentionRow } from './attention-row';

const SHOWN = 3;
/** Home is returned to all day, and this list changes slowly. A write still refreshes it. */
const FRESH_MS = 60_000;

interface Props {
  filter: Filter;
  onSeeAll: () => void;
}

/** The top of the attention list. It takes no room while there is nobody on it. */
export function AttentionPreview({ filter, onSeeAll }: Props): ReactNode {
  const { t } = useTranslation();
  const request = { ...filter, limit: SHOWN };
  const { data } = useApiQuery(api.reports.attention, request, { staleTime: FRESH_MS });
  if (!data?.total) return null;

  const seeAll = {
    label: t('reports.attention.seeAll', { count: data.total }),
    onPress: onSeeAll,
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
