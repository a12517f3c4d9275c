import type { CourseStatus } from '@lectern/core/contract/courses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/theme';

const TONES: Record<CourseStatus, Tone> = {
  draft: 'warning',
  published: 'good',
  archived: 'neutral',
};

export function StatusBadge({ status }: { status: CourseStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`courses.statuses.${status}`)} />;
}
