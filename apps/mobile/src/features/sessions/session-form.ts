import { sessionFields, type Session } from '@lectern/core/contract/sessions';
import { moveScopes, type MoveScope } from '@lectern/core/rules/schedule';
import type { Control } from 'react-hook-form';
import * as z from 'zod';
import { differing } from '@/platform/use-edit-form';
import { nextInRhythm, USUAL_MINUTES, usualType, type Planned } from './defaults';

const fields = sessionFields.omit({ roomName: true }).extend({ moveScope: z.enum(moveScopes) });

export type SessionValues = z.input<typeof fields> & { videoSource: 'file' | 'link' };
type SessionOutput = z.output<typeof fields>;
export type SessionControl = Control<SessionValues, unknown, SessionOutput>;

/** Empties what the chosen type and video source hide, so that it is neither checked nor saved. */
function withoutHidden({ videoSource, ...values }: SessionValues): z.input<typeof fields> {
  const { type } = values;
  return {
    ...values,
    // No schema accepts '', so a missing start is reported beside its field.
    startsAt: type === 'archive' ? null : (values.startsAt ?? ''),
    location: type === 'inPerson' ? values.location : null,
    meetingUrl: type === 'live' ? values.meetingUrl : null,
    recordingAssetId: videoSource === 'file' ? values.recordingAssetId : null,
    videoUrl: videoSource === 'link' ? values.videoUrl : null,
  };
}

export const sessionForm = z.custom<SessionValues>().transform(withoutHidden).pipe(fields);

const ONLY_THIS: MoveScope = 'one';

export function savedValues(session: Session): SessionValues {
  const { type, title, startsAt, durationMin, location, meetingUrl, notes } = session;
  const { recordingAssetId, videoUrl } = session;
  return {
    type,
    title,
    startsAt,
    durationMin,
    location,
    meetingUrl,
    notes: notes ?? '',
    recordingAssetId,
    videoUrl,
    videoSource: videoUrl && !recordingAssetId ? 'link' : 'file',
    moveScope: ONLY_THIS,
  };
}

export function suggestedValues(course: Planned, timeZone: string, now: Date): SessionValues {
  const next = nextInRhythm(course.sessions, timeZone, now);
  return {
    type: next?.type ?? usualType(course.mode),
    title: null,
    startsAt: next?.startsAt ?? null,
    durationMin: next?.durationMin ?? USUAL_MINUTES,
    location: next?.location ?? null,
    meetingUrl: next?.meetingUrl ?? null,
    notes: '',
    recordingAssetId: null,
    videoUrl: null,
    videoSource: 'file',
    moveScope: ONLY_THIS,
  };
}

/** Only what was edited is sent, so that a colleague's change to another field stays. */
export function editOf(
  base: SessionValues,
  edited: SessionOutput,
): Partial<SessionOutput> & { base: Record<string, unknown> } {
  const notes = base.notes || null;
  return { ...differing(edited, { ...withoutHidden(base), notes }), base: { ...base, notes } };
}
