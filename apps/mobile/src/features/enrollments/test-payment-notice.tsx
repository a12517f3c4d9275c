import { testCards } from '@lectern/core/contract/enrollments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/ui/notice';
import { formatCardNumber } from './card-format';

export function TestPaymentNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="flask-outline"
      message={t('enrollments.checkout.testTitle')}
      detail={t('enrollments.checkout.testCards', {
        succeeds: formatCardNumber(testCards.succeeds),
        declined: formatCardNumber(testCards.declined),
      })}
    />
  );
}
