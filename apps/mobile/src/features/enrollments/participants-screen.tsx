import type { EnrollmentDetail } from '@lectern/core/contract/enrollments';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useApiQuery, usePagedQuery } from '@/platform/queries';
import { QueryListScreen } from '@/platform/query-list-screen';
import { useMe } from '@/platform/sign-in';
import { Avatar } from '@/ui/avatar';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { CancelEnrollment } from './cancel-enrollment';
import { EnrollmentBadge } from './enrollment-badge';
import { GiveSeatButton } from './give-seat-button';

export function ParticipantsScreen({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const course = useApiQuery(api.courses.get, { id: courseId });
  const query = usePagedQuery(api.enrollments.listForCourse, { id: courseId });
  return (
    <QueryListScreen
      query={query}
      title={t('enrollments.participants.title')}
      subtitle={course.data?.title}
      back={`/courses/${courseId}`}
      renderItem={(enrollment) => <Participant enrollment={enrollment} />}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('enrollments.participants.emptyTitle')}
          message={t('enrollments.participants.emptyMessage')}
          action={{
            label: t('enrollments.participants.invite'),
            onPress: () => router.navigate('/people'),
          }}
        />
      }
    />
  );
}

function Participant({ enrollment }: { enrollment: EnrollmentDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isAdmin = useMe().member.role === 'admin';
  const { memberName, status, createdAt, holdExpiresAt, payment } = enrollment;

  const lines: string[] = [
    holdExpiresAt
      ? t('enrollments.participants.heldUntil', { time: format.until(holdExpiresAt) })
      : t('enrollments.participants.since', { date: format.date(createdAt) }),
  ];
  if (payment) {
    const amount = format.money(payment.amountMinor, payment.currency);
    const outcome = t(`enrollments.participants.payments.${payment.status}`, { amount });
    lines.push(payment.isTest ? `${outcome} · ${t('enrollments.participants.test')}` : outcome);
  }
  const detail = lines.join('\n');

  if (isAdmin && enrollment.paidWithoutSeat) {
    return <PaidWithoutSeat key={enrollment.id} enrollment={enrollment} detail={detail} />;
  }
  return (
    <ListRow
      leading={<Avatar name={memberName} />}
      title={memberName}
      detail={detail}
      badge={<EnrollmentBadge status={status} />}
      trailing={
        isAdmin &&
        status !== 'completed' && <CancelEnrollment id={enrollment.id} name={memberName} />
      }
      // Someone who only holds a seat has no profile that a trainer may open.
      onPress={
        status === 'pending_payment'
          ? undefined
          : () => router.push(`/members/${enrollment.memberId}`)
      }
    />
  );
}

function PaidWithoutSeat(props: { enrollment: EnrollmentDetail; detail: string }): ReactNode {
  const { id, memberName: name } = props.enrollment;
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      message={t('enrollments.participants.withoutSeat', { name })}
      detail={props.detail}
    >
      <GiveSeatButton id={id} name={name} />
    </Notice>
  );
}
