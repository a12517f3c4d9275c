import type { ReactNode } from 'react';
import { Markdown } from '@/ui/markdown';
import { Text } from '@/ui/text';
import { sessionDetail, sessionTitle } from './labels';
import type { SessionValues } from './session-form';
import { useStaffDates } from './use-staff-dates';

/** One side of an edit conflict. */
export function SessionVersion({ values }: { values: SessionValues }): ReactNode {
  const { meetingUrl, videoUrl, notes } = values;
  return (
    <>
      <Text variant="cardTitle">{sessionTitle(values)}</Text>
      <Text variant="detail">{sessionDetail(values, useStaffDates())}</Text>
      {meetingUrl ? <Text selectable>{meetingUrl}</Text> : null}
      {videoUrl ? <Text selectable>{videoUrl}</Text> : null}
      {notes ? <Markdown text={notes} /> : null}
    </>
  );
}
