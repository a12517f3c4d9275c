import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/platform/sign-in';
import { IconButton } from '@/ui/icon-button';

export function ImportButton(): ReactNode {
  const { t } = useTranslation();
  if (useMe().member.role !== 'admin') return null;
  return (
    <IconButton
      icon="cloud-upload-outline"
      label={t('imports.open')}
      onPress={() => router.push('/people/import')}
    />
  );
}
