import type { StaffHome } from '@lectern/core/contract/home';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';

export function NeedsYou({ home }: { home: StaffHome }): ReactNode {
  const { t } = useTranslation();
  const cards = home.paidWithoutSeat.map(({ courseId, courseTitle, count }) => (
    <Notice
      key={`paid-${courseId}`}
      icon="cash-outline"
      message={t('home.paidWithoutSeat', { count })}
      detail={courseTitle}
      onPress={() => router.push(`/courses/${courseId}/participants`)}
    />
  ));
  return cards.length > 0 && <Section title={t('home.needsYou')}>{cards}</Section>;
}
