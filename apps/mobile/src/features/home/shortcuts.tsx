import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/platform/sign-in';
import { Inline } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Tile } from '@/ui/tile';

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useMe().member.role === 'admin';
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
        {isAdmin && (
          <Tile
            icon="settings-outline"
            label={t('navigation.settings')}
            onPress={() => router.navigate('/settings')}
          />
        )}
      </Inline>
    </Section>
  );
}
