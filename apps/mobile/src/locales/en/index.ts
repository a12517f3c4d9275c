import { common } from './common';
import { navigation } from './navigation';
import { platform, problems } from './platform';

/** One file for each area of the app, used as `t('common.retry')`. */
export const en = {
  common,
  navigation,
  platform,
  problems,
} as const;
