import { common } from './common';

/** One file for each area of the app, used as `t('common.retry')`. */
export const en = {
  common,
} as const;
