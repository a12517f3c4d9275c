import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/ui/screen';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('navigation.home')} />;
}
