import type { RegisterMark } from '@lectern/core/rules/completion';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

export const markLooks: Record<RegisterMark, { icon: IconName; tone: Tone }> = {
  present: { icon: 'checkmark', tone: 'good' },
  late: { icon: 'time-outline', tone: 'warning' },
  absent: { icon: 'close', tone: 'bad' },
  excused: { icon: 'document-text-outline', tone: 'note' },
};
