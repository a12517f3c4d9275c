import type { AttemptSummary } from '@lectern/core/contract/assessments';
import type { ReactNode } from 'react';
import { attemptStanding, latenessLabel } from '@/features/submissions/labels';
import { StandingBadge } from '@/features/submissions/standing-badge';
import { Badge } from '@/ui/badge';

/** An attempt's standing, which says by how much late work is late. */
export function HandInBadge({ attempt }: { attempt: AttemptSummary }): ReactNode {
  const standing = attemptStanding(attempt);
  if (standing === 'late')
    return <Badge tone="warning" label={latenessLabel(attempt.lateSeconds)} />;
  return <StandingBadge standing={standing} scorePct={attempt.scorePct} />;
}
