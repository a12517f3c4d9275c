import type { CourseProgress } from '@lectern/core/contract/progress';
import type { Entry } from '@lectern/core/rules/outline';
import { progressOf } from '@lectern/core/rules/progress';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeEntry } from '@/features/syllabus/describe-entry';
import { useFormat } from '@/platform/format';
import { i18n } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { HeroCard } from '@/ui/hero-card';
import { Inline, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { useEntryHref } from './use-entry-href';

/** 0% means that nothing is done, and 100% that nothing is left. */
export function percentLabel(percent: number): string {
  return i18n.t('progress.percent', {
    percent: percent < 1 ? Math.ceil(percent) : Math.floor(percent),
  });
}

interface HeroProps {
  entries: Entry[];
  next?: Entry;
  isCompleted: boolean;
}

/** What an enrolled participant's course page leads with. */
export function ProgressHero({ entries, next, isCompleted }: HeroProps): ReactNode {
  const { t } = useTranslation();
  const { done, total, progressPct } = progressOf(entries.map(({ item }) => item.done));
  const rest = done === total ? 'progress.allDone' : 'progress.nothingWaiting';
  return (
    <HeroCard
      eyebrow={t(isCompleted ? 'enrollments.statuses.completed' : 'enrollments.enrolled')}
      figure={progressPct === null ? undefined : percentLabel(progressPct)}
    >
      {progressPct !== null && (
        <Stack gap="sm">
          <ProgressBar onHero percent={progressPct} label={t('progress.label')} />
          <Text variant="detail" tone="onPrimary" align="right">
            {t('progress.doneOf', { done, total })}
          </Text>
        </Stack>
      )}
      {next ? (
        <UpNext entry={next} />
      ) : (
        <Text tone="onPrimary">{t(total === 0 ? 'progress.nothingYet' : rest)}</Text>
      )}
    </HeroCard>
  );
}

function UpNext({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { title, detail } = describeEntry(entry, useFormat());
  const entryHref = useEntryHref();
  return (
    <>
      <View>
        <Text variant="label" tone="onPrimary">
          {t('progress.upNext')}
        </Text>
        <Text variant="section" tone="onPrimary">
          {title}
        </Text>
        {detail !== '' && (
          <Text variant="detail" tone="onPrimary">
            {detail}
          </Text>
        )}
      </View>
      <Button
        variant="onHero"
        icon="play"
        label={t('progress.continue')}
        onPress={() => router.push(entryHref(entry))}
      />
    </>
  );
}

/** A course's progress on its card. */
export function ProgressLine({ done, total, progressPct }: CourseProgress): ReactNode {
  const { t } = useTranslation();
  if (progressPct === null) return null;
  return (
    <Stack gap="sm">
      <Inline justify="space-between">
        <Text variant="detail">{t('progress.doneOf', { done, total })}</Text>
        <Text variant="strong">{percentLabel(progressPct)}</Text>
      </Inline>
      <ProgressBar percent={progressPct} label={t('progress.label')} />
    </Stack>
  );
}
