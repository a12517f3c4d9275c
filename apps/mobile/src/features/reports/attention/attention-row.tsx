import type { PersonFigures } from '@lectern/core/contract/report-parts';
import { isOnCourse } from '@lectern/core/rules/completion';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { describeConcerns } from '../parts/concerns';
import { openProfile } from '../parts/people-table';
import { VerdictBadge } from '../parts/verdict-badge';

interface Props {
  person: PersonFigures;
  namesCourse: boolean;
}

export function AttentionRow({ person, namesCourse }: Props): ReactNode {
  const { t } = useTranslation();
  const reasons = describeConcerns(person.concerns);
  return (
    <ListRow
      title={person.name}
      detail={namesCourse ? `${reasons}\n${person.courseTitle}` : reasons}
      leading={<Avatar name={person.name} />}
      badge={
        // A green "On course" would contradict the reasons beside it.
        isOnCourse(person.verdict) ? (
          <Badge tone="note" label={t('reports.attention.watch')} />
        ) : (
          <VerdictBadge verdict={person.verdict} />
        )
      }
      onPress={() => openProfile(person)}
    />
  );
}
