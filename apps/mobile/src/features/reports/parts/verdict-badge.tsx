import type { Verdict } from '@lectern/core/rules/completion';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/theme';

const toneOf: Record<Verdict, Tone> = {
  complete: 'good',
  onCourse: 'good',
  examToTake: 'note',
  behind: 'warning',
  atRisk: 'bad',
};

/** Where someone stands against a course's completion rule. */
export function VerdictBadge({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`reports.verdicts.${verdict}`)} tone={toneOf[verdict]} />;
}
