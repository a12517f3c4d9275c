import type { StaffHome } from '@lectern/core/contract/home';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToGrade } from '@/features/grading/use-to-grade';
import { AwaitedTransfers } from '@/features/sales/awaited-transfers';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';

export function NeedsYou({ home }: { home: StaffHome }): ReactNode {
  const { t } = useTranslation();
  const toGrade = useToGrade();
  const cards = home.paidWithoutSeat.map(({ courseId, courseTitle, count }) => (
    <Notice
      key={`paid-${courseId}`}
      icon="cash-outline"
      message={t('home.paidWithoutSeat', { count })}
      detail={courseTitle}
      onPress={() => router.push(`/courses/${courseId}/participants`)}
    />
  ));
  if (toGrade > 0) {
    cards.unshift(
      <Notice
        key="grading"
        icon="create-outline"
        message={t('grading.toGrade', { count: toGrade })}
        onPress={() => router.navigate('/grading')}
      />,
    );
  }
  return (
    <>
      {cards.length > 0 && <Section title={t('home.needsYou')}>{cards}</Section>}
      {home.transfersToConfirm > 0 && <AwaitedTransfers count={home.transfersToConfirm} />}
    </>
  );
}
