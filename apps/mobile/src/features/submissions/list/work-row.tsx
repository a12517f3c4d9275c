import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { assessmentIcons } from '@/features/syllabus/describe-entry';
import { useFormat } from '@/platform/format';
import { joinDetails } from '@/ui/join-details';
import { ListRow } from '@/ui/list-row';
import { TimeBox } from '@/ui/time-box';
import { StandingBadge } from '../standing-badge';
import type { MyWork } from './filters';

export function WorkRow({ work }: { work: MyWork }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, kind, standing, timeLimitMin } = work;
  const deadline = work.dueAt ?? work.closesAt;

  return (
    <ListRow
      icon={deadline ? undefined : assessmentIcons[kind]}
      leading={
        deadline && (
          <TimeBox caption={format.weekday(deadline)} label={format.dayAndMonth(deadline)} />
        )
      }
      title={work.title}
      detail={joinDetails(
        work.courseTitle,
        kind !== 'homework' && t(`syllabus.kinds.${kind}`),
        timeLimitMin !== null && t('sessions.minutes', { count: timeLimitMin }),
        deadline && t('submissions.list.by', { time: format.time(deadline) }),
      )}
      badge={
        standing !== null &&
        standing !== 'todo' && (
          <StandingBadge
            standing={standing}
            scorePct={work.scorePct}
            isTimed={Boolean(timeLimitMin)}
          />
        )
      }
      onPress={() => router.push(`/assessments/${id}`)}
    />
  );
}
