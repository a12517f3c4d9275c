import type { CourseSummary } from '@lectern/core/contract/courses';
import { isEnrolled, type Offer } from '@lectern/core/rules/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useIsOnline } from '@/platform/network';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { openCheckout } from './open-checkout';

interface Props {
  course: CourseSummary;
  offer: Exclude<Offer, 'enrolled'>;
}

/** The way into a course for someone who is not enrolled, or why there is none. */
export function OfferFooter({ course, offer }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const { id } = course;
  const toCheckout = (): void => openCheckout(id);

  const enrol = useAction(api.enrollments.enrol, {
    onSuccess(enrollment) {
      // The course may have been given a price since it was read.
      if (!isEnrolled(enrollment)) toCheckout();
    },
  });

  function explain(): string | undefined {
    if (offer === 'full') return t('enrollments.offer.fullDetail');
    if (offer === 'closed') return undefined;
    if (!isOnline) return t('enrollments.offer.offline');
    const heldUntil = course.enrollment?.holdExpiresAt;
    return heldUntil ? t('enrollments.heldUntil', { time: format.until(heldUntil) }) : undefined;
  }
  const explanation = explain();

  return (
    <>
      {explanation && (
        <Text variant="detail" align="center">
          {explanation}
        </Text>
      )}
      <Button
        label={t(`enrollments.offer.${offer}`)}
        busy={enrol.busy}
        disabled={!isOnline || offer === 'full' || offer === 'closed'}
        onPress={offer === 'enrol' ? () => void enrol.run({ id }) : toCheckout}
      />
    </>
  );
}
