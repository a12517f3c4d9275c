import type { StaffHome } from '@lectern/core/contract/home';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { Section } from '@/ui/section';

const STEPS = ['logo', 'payout', 'course', 'people'] as const;

export function GettingStarted({ home }: { home: StaffHome }): ReactNode {
  const { t } = useTranslation();
  const isDone = home.gettingStarted;
  if (!isDone) return null;
  const done = STEPS.filter((step) => isDone[step]).length;
  if (done === STEPS.length) return null;

  const places: Record<(typeof STEPS)[number], Href> = {
    logo: '/settings?tab=institution',
    payout: '/settings?tab=payout',
    course: home.hasCourses ? '/courses' : '/courses/new',
    people: '/people?tab=invites',
  };
  const progress = t('home.gettingStarted.progress', { done, total: STEPS.length });

  return (
    <Section title={t('home.gettingStarted.title')} detail={progress}>
      <Card>
        <ProgressBar percent={(100 * done) / STEPS.length} label={progress} />
        {STEPS.map((step) => (
          <ListRow
            key={step}
            inner
            leading={
              <Icon
                name={isDone[step] ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                tone={isDone[step] ? 'accent' : 'muted'}
              />
            }
            title={t(`home.gettingStarted.${step}`)}
            badge={isDone[step] && <Badge tone="good" label={t('home.gettingStarted.done')} />}
            onPress={() => router.navigate(places[step])}
          />
        ))}
      </Card>
    </Section>
  );
}
