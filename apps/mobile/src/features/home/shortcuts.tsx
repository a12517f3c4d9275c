import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Tile } from '@/ui/tile';

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('home.shortcuts')}>
      <Inline align="stretch">
        <Tile
          icon="library-outline"
          label={t('navigation.courses')}
          onPress={() => router.navigate('/courses')}
        />
        <Tile
          icon="people-outline"
          label={t('navigation.people')}
          onPress={() => router.navigate('/people')}
        />
        <Tile
          icon="bar-chart-outline"
          label={t('navigation.reports')}
          onPress={() => router.navigate('/reports')}
        />
      </Inline>
    </Section>
  );
}
