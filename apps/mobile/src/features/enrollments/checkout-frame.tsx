import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { Screen } from '@/ui/screen';

export function returnToCourse(courseId: string): void {
  router.dismissTo(`/courses/${courseId}`);
}

interface Props {
  courseId: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The page around every step of a checkout. */
export function CheckoutFrame({ courseId, ...body }: Props): ReactNode {
  const { t } = useTranslation();
  const course = useApiQuery(api.courses.get, { id: courseId });
  return (
    <Screen
      {...body}
      title={t('enrollments.checkout.title')}
      subtitle={course.data?.title}
      back={() => returnToCourse(courseId)}
      width="narrow"
    />
  );
}
