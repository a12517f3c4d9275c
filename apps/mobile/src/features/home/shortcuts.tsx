import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/platform/sign-in';
import { Inline } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Tile } from '@/ui/tile';

const ICONS = {
  courses: 'library-outline',
  people: 'people-outline',
  sales: 'cash-outline',
  reports: 'bar-chart-outline',
} as const;

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useMe().member.role === 'admin';
  const shown = ['people', isAdmin ? 'sales' : 'courses', 'reports'] as const;
  return (
    <Section title={t('home.shortcuts')}>
      <Inline align="stretch">
        {shown.map((place) => (
          <Tile
            key={place}
            icon={ICONS[place]}
            label={t(`navigation.${place}`)}
            onPress={() => router.navigate(`/${place}`)}
          />
        ))}
      </Inline>
    </Section>
  );
}
