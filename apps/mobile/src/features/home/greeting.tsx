import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { useMe } from '@/platform/sign-in';
import { ScreenTitle } from '@/ui/screen-header';

const MINUTE_MS = 60_000;

function partOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const [name = ''] = useMe().member.name.split(/\s/);
  return (
    <ScreenTitle
      title={t(`home.greeting.${partOfDay(now.getHours())}`, { name })}
      subtitle={format.longDate(now)}
    />
  );
}
