import { accounts } from './accounts';
import { branding } from './branding';
import { common } from './common';
import { courses } from './courses';
import { enrollments } from './enrollments';
import { home } from './home';
import { markdown } from './markdown';
import { navigation } from './navigation';
import { people } from './people';
import { platform, problems } from './platform';
import { sessions } from './sessions';
import { settings } from './settings';
import { syllabus } from './syllabus';

/** One file for each area of the app, used as `t('common.retry')`. */
export const en = {
  accounts,
  branding,
  common,
  courses,
  enrollments,
  home,
  markdown,
  navigation,
  people,
  platform,
  problems,
  sessions,
  settings,
  syllabus,
} as const;
