import type { Session } from '@lectern/core/contract/sessions';
import { followMove, weekdayOf, type MoveScope } from '@lectern/core/rules/schedule';
import { toWallClock } from '@lectern/core/rules/time';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/platform/clock';
import { useMe } from '@/platform/sign-in';
import { Card } from '@/ui/card';
import { ChoiceField } from '@/ui/choice-field';
import { Text } from '@/ui/text';
import { weekdayName } from '@/ui/weekdays-field';
import { ClashNotice, useClashes } from './clashes';
import { meetingsByDate, type Meeting, type Planned } from './defaults';
import type { SessionControl } from './session-form';
import { useStaffDates } from './use-staff-dates';

const PREVIEWED = 3;

type Follower = { session: Meeting; startsAt: Date };

interface Props {
  control: SessionControl;
  course: Planned;
  /** Left out for a new one. */
  session?: Session;
}

/** What a new start brings with it: the sessions that may follow, and what would be booked twice. */
export function MoveField({ control, course, session }: Props): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useMe().institution;
  const now = useNow(60_000);
  const [type, to, durationMin, location, scope] = useWatch({
    control,
    name: ['type', 'startsAt', 'durationMin', 'location', 'moveScope'],
  });
  const from = session?.startsAt;
  function followersIn(within: MoveScope): Follower[] {
    if (!from || !to || from === to) return [];
    const move = { from, to, scope: within };
    // A new time on the same day leaves the sessions at other times where they are.
    return followMove(meetingsByDate(course.sessions), move, timeZone, now).filter(
      (moved) => moved.startsAt.toISOString() !== moved.session.startsAt,
    );
  }
  const followers = { one: [], weekly: followersIn('weekly'), all: followersIn('all') };

  const clashes = useClashes(course.id, [
    { id: session?.id, type, startsAt: to, durationMin, location },
    ...followers[scope].map((moved) => ({ ...moved.session, startsAt: moved.startsAt.toJSON() })),
  ]);
  if (!from || followers.all.length === 0) return <ClashNotice clashes={clashes} />;

  const weekday = weekdayName(weekdayOf(toWallClock(from, timeZone).day));
  const weeklyDiffers = ![0, followers.all.length].includes(followers.weekly.length);
  const scopes: MoveScope[] = weeklyDiffers ? ['one', 'weekly', 'all'] : ['one', 'all'];

  return (
    <>
      <ChoiceField
        variant="chips"
        control={control}
        name="moveScope"
        label={t('sessions.move.label')}
        options={scopes.map((value) => ({
          value,
          label: t(`sessions.move.${value}`, { weekday }),
        }))}
      />
      {scope !== 'one' && followers[scope].length > 0 && (
        <MovePreview scope={scope} followers={followers[scope]} />
      )}
      <ClashNotice clashes={clashes} />
    </>
  );
}

function MovePreview({
  scope,
  followers,
}: {
  scope: Exclude<MoveScope, 'one'>;
  followers: Follower[];
}): ReactNode {
  const { t } = useTranslation();
  const dates = useStaffDates();
  const last = followers.length > PREVIEWED ? followers.at(-1) : undefined;
  return (
    <Card aria-live="polite">
      <Text variant="cardTitle">{t('sessions.move.count', { count: followers.length })}</Text>
      {followers.slice(0, PREVIEWED).map(({ session, startsAt }) => (
        <Text key={session.id} variant="subtitle" tone="default">
          {t('sessions.move.line', {
            from: dates.date(session.startsAt),
            to: dates.dateTime(startsAt),
          })}
        </Text>
      ))}
      {last && (
        <Text variant="subtitle" tone="default">
          {t('sessions.move.last', { date: dates.dateTime(last.startsAt) })}
        </Text>
      )}
      <Text variant="detail">{t(`sessions.move.others.${scope}`)}</Text>
    </Card>
  );
}
