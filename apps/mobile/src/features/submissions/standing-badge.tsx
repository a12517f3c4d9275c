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
  /** A draft with a time limit cannot wait, so it does not look like one that can. */
  isTimed?: boolean;
}

export function StandingBadge({ standing, scorePct = null, isTimed }: Props): ReactNode {
  const { t } = useTranslation();
  if (standing === 'draft' && isTimed)
    return <Badge tone="warning" label={t('submissions.clock.running')} />;
  // Neutral, since a score may as well be a fail.
  if (standing === 'graded' && scorePct !== null) return <Badge label={formatPercent(scorePct)} />;
  return <Badge tone={TONES[standing]} label={t(`submissions.standings.${standing}`)} />;
}
