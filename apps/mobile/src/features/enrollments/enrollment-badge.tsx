import type { EnrollmentStatus } from '@lectern/core/contract/enrollments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/theme';

const TONES: Record<EnrollmentStatus, Tone> = {
  pending_payment: 'warning',
  active: 'good',
  completed: 'note',
  refunded: 'neutral',
  cancelled: 'neutral',
};

export function EnrollmentBadge({ status }: { status: EnrollmentStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`enrollments.statuses.${status}`)} />;
}
