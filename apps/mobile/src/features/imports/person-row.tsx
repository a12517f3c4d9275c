import type { ListRow as Row } from '@lectern/core/contract/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/badge';
import { joinDetails } from '@/ui/join-details';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';

const TONES = { listed: 'neutral', proved: 'good', unproved: 'warning' } as const;

export function PersonRow({ person, control }: { person: Row; control?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { name, email, phone, group, problem, match } = person;
  const row = t('imports.row', { row: person.row });
  if (problem) return <Notice tone="warning" message={joinDetails(row, name)} detail={problem} />;

  const isNamed = match && (match.kind === 'unproved' || match.name !== name);
  const lines = [
    joinDetails(email, phone),
    joinDetails(row, group, isNamed && t('imports.hereAs', { name: match.name })),
  ];
  return (
    <ListRow
      title={name}
      detail={lines.join('\n')}
      badge={match && <Badge tone={TONES[match.kind]} label={t(`imports.matches.${match.kind}`)} />}
      trailing={control}
    />
  );
}
