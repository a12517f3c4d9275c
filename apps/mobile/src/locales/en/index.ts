import { accounts } from './accounts';
import { branding } from './branding';
import { common } from './common';
import { navigation } from './navigation';
import { platform, problems } from './platform';

/** One file for each area of the app, used as `t('common.retry')`. */
export const en = {
  accounts,
  branding,
  common,
  navigation,
  platform,
  problems,
} as const;
