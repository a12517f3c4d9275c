import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/empty-state';
import type { IconName } from '@/ui/icon';
import { ReportScroll } from '../parts/report-body';

const icons = {
  gradebook: 'grid-outline',
  attendance: 'calendar-outline',
  questions: 'help-circle-outline',
  outcomes: 'flag-outline',
  surveys: 'chatbox-ellipses-outline',
} satisfies Record<string, IconName>;

interface Props {
  tab: keyof typeof icons;
  onRefresh: () => unknown;
}

/** Says what would fill a tab. */
export function EmptyTab({ tab, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ReportScroll onRefresh={onRefresh}>
      <EmptyState
        icon={icons[tab]}
        title={t(`reportDetails.${tab}.empty`)}
        message={t(`reportDetails.${tab}.emptyHint`)}
      />
    </ReportScroll>
  );
}
