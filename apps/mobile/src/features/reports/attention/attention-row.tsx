import type { PersonFigures } from '@lectern/core/contract/report-parts';
import { isOnCourse } from '@lectern/core/rules/completion';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { useIsWide } from '@/ui/use-is-wide';
import { describeConcerns } from '../parts/concerns';
import { openProfile } from '../parts/open-profile';
import { VerdictBadge } from '../parts/verdict-badge';

const BRIEF_REASONS = 2;

interface Props {
  person: PersonFigures;
  namesCourse: boolean;
  /** Gives only the gravest reasons. */
  brief?: boolean;
}

export function AttentionRow({ person, namesCourse, brief }: Props): ReactNode {
  const { t } = useTranslation();
  const concerns = brief ? person.concerns.slice(0, BRIEF_REASONS) : person.concerns;
  const reasons = describeConcerns(concerns, useIsWide() ? ' · ' : '\n');
  return (
    <ListRow
      title={person.name}
      detail={namesCourse ? `${person.courseTitle}\n${reasons}` : reasons}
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
