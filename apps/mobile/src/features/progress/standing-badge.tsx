import type { Standing } from '@lectern/core/contract/assessments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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

export function StandingBadge({ standing }: { standing: Standing }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={TONES[standing]} label={t(`progress.standings.${standing}`)} />;
}
