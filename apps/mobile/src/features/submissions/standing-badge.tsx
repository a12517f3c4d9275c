import type { Standing } from '@lectern/core/contract/assessments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPercent } from '@/platform/format';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/theme';

const TONES: Record<Standing, Tone> = {
  upcoming: 'neutral',
  todo: 'note',
  draft: 'note',
  handedIn: 'good',
  late: 'warning',
  missing: 'bad',
  returned: 'warning',
  graded: 'good',
  excused: 'neutral',
};

interface Props {
  standing: Standing;
  /** Shown in place of the word "Graded". */
  scorePct?: number | null;
}

export function StandingBadge({ standing, scorePct = null }: Props): ReactNode {
  const { t } = useTranslation();
  // Neutral, since a score may as well be a fail.
  if (standing === 'graded' && scorePct !== null) return <Badge label={formatPercent(scorePct)} />;
  return <Badge tone={TONES[standing]} label={t(`submissions.standings.${standing}`)} />;
}
