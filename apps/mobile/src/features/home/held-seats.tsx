import type { ParticipantHome } from '@lectern/core/contract/home';
import { isAfter } from 'date-fns/isAfter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openCheckout } from '@/features/enrollments/open-checkout';
import { useFormat } from '@/platform/format';
import { Notice } from '@/ui/notice';

export function HeldSeats({ home, now }: { home: ParticipantHome; now: Date }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const held = home.holds.filter(({ holdExpiresAt }) => isAfter(holdExpiresAt, now));

  return held.map(({ courseId, courseTitle, holdExpiresAt: until }) => (
    <Notice
      key={courseId}
      icon="card-outline"
      message={t('home.held', { course: courseTitle })}
      detail={t('home.heldUntil', {
        time: format.until(until),
      })}
      onPress={() => openCheckout(courseId)}
    />
  ));
}
