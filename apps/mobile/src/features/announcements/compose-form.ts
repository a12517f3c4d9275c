import { announcements } from '@lectern/core/contract/announcements';
import * as z from 'zod';
import { serverNow } from '@/platform/clock';
import { i18n } from '@/platform/i18n';

export const EVERYONE = 'everyone';

/** `to` is a course's id or `EVERYONE`. Nothing is chosen at first, so that nobody writes to all by mistake. */
export const composeForm = announcements.update.input
  .safeExtend({
    to: z.string().min(1, { error: () => i18n.t('announcements.form.chooseAudience') }),
    isLater: z.boolean(),
  })
  .refine(({ isLater, sendAt }) => !isLater || (sendAt && new Date(sendAt) > serverNow()), {
    path: ['sendAt'],
    error: () => i18n.t('announcements.form.pastTime'),
  });
