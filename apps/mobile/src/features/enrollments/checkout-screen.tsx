import type { EnrollmentDetail } from '@lectern/core/contract/enrollments';
import { isEnrolled } from '@lectern/core/rules/sales';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Redirect } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, errorText, hasCode } from '@/platform/api';
import { useNow } from '@/platform/clock';
import { useIsOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { useActionOnOpen } from '@/platform/use-action-on-open';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { LoadingState } from '@/ui/loading-state';
import { useToast } from '@/ui/overlay-provider';
import { CheckoutFrame, returnToCourse } from './checkout-frame';
import { HeldSeat } from './held-seat';
import { useWasAskedFor } from './open-checkout';

const POLL_MS = 5000;

/** A link or a reload leads to the course instead, where a tap takes or resumes the seat. */
export function CheckoutScreen({ courseId }: { courseId: string }): ReactNode {
  const wasAsked = useWasAskedFor(courseId);
  return wasAsked ? <Checkout courseId={courseId} /> : <Redirect href={`/courses/${courseId}`} />;
}

/** Takes or resumes a seat as it opens. A free course enrols. */
function Checkout({ courseId }: { courseId: string }): ReactNode {
  const { result, error, again } = useActionOnOpen(() => api.enrollments.enrol({ id: courseId }));
  if (result) return <Seat taken={result} onHoldAgain={again} />;
  return (
    <CheckoutFrame courseId={courseId}>
      <NoSeat courseId={courseId} error={error} onRetry={again} />
    </CheckoutFrame>
  );
}

function NoSeat(props: { courseId: string; error: unknown; onRetry: () => void }): ReactNode {
  const { courseId, error, onRetry } = props;
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('enrollments.checkout.offline')}
        message={t('enrollments.checkout.offlineMessage')}
      />
    );
  }
  if (!error) return <LoadingState />;
  if (hasCode(error, 'course_full')) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('enrollments.checkout.full')}
        message={t('enrollments.offer.fullDetail')}
        action={{
          label: t('enrollments.checkout.toCourse'),
          onPress: () => returnToCourse(courseId),
        }}
      />
    );
  }
  const title = t('enrollments.checkout.refused');
  return <ErrorState title={title} message={errorText(error)} onRetry={onRetry} />;
}

/** Follows the enrollment as the server reports it. Nothing else decides that a payment worked. */
function Seat(props: { taken: EnrollmentDetail; onHoldAgain: () => void }): ReactNode {
  const { taken, onHoldAgain } = props;
  const { t } = useTranslation();
  const now = useNow(POLL_MS);
  const query = useApiQuery(api.enrollments.get, { id: taken.id }, { refetchInterval: POLL_MS });
  const enrollment = query.data ?? taken;
  const { holdExpiresAt, courseId } = enrollment;

  if (holdExpiresAt && now < new Date(holdExpiresAt)) {
    return (
      <HeldSeat
        enrollment={enrollment}
        readAt={query.dataUpdatedAt}
        heldUntil={holdExpiresAt}
        now={now}
      />
    );
  }

  function outcome(): ReactNode {
    if (isEnrolled(enrollment)) return <Enrolled enrollment={enrollment} />;
    if (enrollment.paidWithoutSeat) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={t('enrollments.checkout.paidWithoutSeat')}
          message={t('enrollments.checkout.paidWithoutSeatMessage')}
        />
      );
    }
    return (
      <EmptyState
        icon="time-outline"
        title={t('enrollments.checkout.lapsed')}
        message={t(
          `enrollments.${enrollment.transferReference ? 'transfer' : 'checkout'}.lapsedMessage`,
        )}
        action={{ label: t('enrollments.checkout.holdAgain'), onPress: onHoldAgain }}
      />
    );
  }
  return <CheckoutFrame courseId={courseId}>{outcome()}</CheckoutFrame>;
}

function Enrolled({ enrollment }: { enrollment: EnrollmentDetail }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { courseId } = enrollment;
  const hasPaid = enrollment.payment !== null;
  useEffect(() => {
    if (hasPaid) toast(t('enrollments.checkout.paid'));
    void notificationAsync(NotificationFeedbackType.Success);
    returnToCourse(courseId);
  }, [courseId, hasPaid, t, toast]);
  return <LoadingState />;
}
