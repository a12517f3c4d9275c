import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { markLooks } from '@/features/attendance/marks';
import { useFormat } from '@/platform/format';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { joinDetails } from '@/ui/join-details';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import type { Profile } from './profile';

const AT_FIRST = 12;
const MORE = 40;

export function Timeline({ profile: { timeline, courses } }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(AT_FIRST);
  if (timeline.length === 0) return null;
  return (
    <Section title={t('participant.timeline.title')}>
      <Card>
        {timeline.slice(0, shown).map((entry, index) => (
          <EntryRow key={index} entry={entry} namesCourse={courses.length > 1} />
        ))}
        {timeline.length > shown && (
          <Button
            variant="link"
            label={t('participant.timeline.showMore')}
            onPress={() => setShown(shown + MORE)}
          />
        )}
      </Card>
    </Section>
  );
}

interface RowProps {
  entry: Profile['timeline'][number];
  namesCourse: boolean;
}

function EntryRow({ entry, namesCourse }: RowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, mark, submissionId, late, scorePct, focusPct } = entry;
  const line = joinDetails(
    format.date(entry.at),
    late && t('participant.timeline.handedInLate'),
    focusPct !== null && t('participant.timeline.focus', { percent: format.percent(focusPct) }),
  );
  const row = { inner: true, detail: namesCourse ? `${entry.courseTitle}\n${line}` : line };

  if (submissionId) {
    const score = scorePct === null ? t('participant.timeline.waiting') : format.percent(scorePct);
    return (
      <ListRow
        {...row}
        chevron
        icon="create-outline"
        title={title ?? t('participant.timeline.handedIn')}
        badge={<Badge label={score} />}
        onPress={() => router.push(`/grading/${submissionId}`)}
      />
    );
  }
  if (mark) {
    return (
      <ListRow
        {...row}
        icon="people-outline"
        title={title ?? t('participant.timeline.session')}
        badge={<Badge tone={markLooks[mark].tone} label={t(`attendance.marks.${mark}`)} />}
      />
    );
  }
  return <ListRow {...row} icon="log-in-outline" title={t('participant.timeline.enrolled')} />;
}
