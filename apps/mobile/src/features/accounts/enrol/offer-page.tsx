import type { PublicOffer } from '@lectern/core/contract/storefront';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { assetSource } from '@/platform/api';
import { deviceTimeZone, formatsFor } from '@/platform/format';
import { serverNow } from '@/platform/clock';
import { BrandMark } from '@/ui/brand-mark';
import { HeroCard } from '@/ui/hero-card';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ThemeProvider } from '@/ui/theme-provider';

interface Props {
  offer: PublicOffer;
  children: ReactNode;
}

/** The seller's brand, the course and its price, above whatever the person has to do next. */
export function OfferPage({ offer: { institution, course }, children }: Props): ReactNode {
  const { t } = useTranslation();
  const format = formatsFor(institution.timeZone, deviceTimeZone());
  const { name, logoUrl } = institution;
  const { priceMinor, currency, startsAt } = course;
  const hasStarted = startsAt !== null && new Date(startsAt) <= serverNow();
  const start =
    startsAt &&
    t(hasStarted ? 'courses.started' : 'courses.starts', { date: format.date(startsAt) });

  return (
    <ThemeProvider primaryColor={institution.primaryColor}>
      <Screen
        title={course.title}
        header={<BrandMark name={name} logo={logoUrl ? assetSource(logoUrl) : undefined} />}
        width="narrow"
      >
        <HeroCard eyebrow={start ?? undefined} title={course.title} level={1}>
          <Text variant="section" tone="onPrimary">
            {priceMinor === 0 ? t('courses.free') : format.money(priceMinor, currency)}
          </Text>
        </HeroCard>
        {children}
      </Screen>
    </ThemeProvider>
  );
}
