import type { ScheduleEntry } from '@lectern/core/contract/schedule';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/format';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { TimeBox } from '@/ui/time-box';
import { useEntryLook } from './use-entry-look';

export function EntryRow({ entry, now }: { entry: ScheduleEntry; now: Date }): ReactNode {
  const { title, detail, badge, open } = useEntryLook(entry, now);
  const [time = '', zone] = useFormat().time(entry.at).split(' ');
  return (
    <ListRow
      leading={<TimeBox label={time} caption={zone} />}
      title={title}
      detail={`${entry.courseTitle}\n${detail}`}
      badge={badge && <Badge {...badge} />}
      onPress={open}
    />
  );
}
