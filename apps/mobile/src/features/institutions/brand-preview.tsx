import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { assetSource } from '@/platform/api';
import { BrandMark } from '@/ui/brand-mark';
import { Card } from '@/ui/card';
import { HeroCard } from '@/ui/hero-card';
import { Section } from '@/ui/section';
import { ThemeProvider } from '@/ui/theme-provider';

interface Props {
  name: string;
  color: string;
  logoUrl: string | null;
}

/** The top of a participant's Home, in a name and a colour that are not saved yet. */
export function BrandPreview({ name, color, logoUrl }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.preview')}>
      <ThemeProvider primaryColor={color}>
        <Card inner role="group" aria-label={t('settings.preview')}>
          <BrandMark name={name} logo={logoUrl && assetSource(logoUrl)} />
          <HeroCard eyebrow={t('settings.previewEyebrow')} title={t('settings.previewTitle')} />
        </Card>
      </ThemeProvider>
    </Section>
  );
}
