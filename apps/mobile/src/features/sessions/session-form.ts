import { dayInput } from '@lectern/core/contract/fields';
import { sessionFields, type Session } from '@lectern/core/contract/sessions';
import { fromWallClock, toWallClock } from '@lectern/core/rules/time';
import * as z from 'zod';

const { type } = sessionFields.shape;

const schedule = z.discriminatedUnion('type', [
  z.object({ type: type.extract(['archive']) }),
  z.object({ type: type.exclude(['archive']), day: dayInput, time: z.iso.time('Choose a time.') }),
]);

export const sessionForm = sessionFields
  .omit({ startsAt: true, roomName: true, recordingAssetId: true, videoUrl: true })
  .and(schedule);

type Values = z.input<typeof sessionForm>;

const blankSession = {
  type: 'live',
  title: null,
  startsAt: null,
  durationMin: 60,
  location: null,
  meetingUrl: null,
  notes: null,
} as const;

export function toFormValues(session: Session | undefined, timeZone: string): Values {
  const { type, title, startsAt, durationMin, location, meetingUrl, notes } =
    session ?? blankSession;
  const start = startsAt ? toWallClock(startsAt, timeZone) : { day: '', time: '' };
  return { type, title, durationMin, location, meetingUrl, notes, ...start };
}

/** Leaves out what the chosen type hides: an archive has no start, and only a room has a place. */
export function toSessionFields(
  values: z.output<typeof sessionForm>,
  timeZone: string,
): Omit<z.output<typeof sessionFields>, 'roomName' | 'recordingAssetId' | 'videoUrl'> {
  const { type, title, durationMin, meetingUrl, notes } = values;
  const startsAt = values.type === 'archive' ? null : fromWallClock(values, timeZone).toISOString();
  const location = type === 'inPerson' ? values.location : null;
  return { type, title, startsAt, durationMin, location, meetingUrl, notes };
}
