import { accounts } from './accounts';
import { attendance } from './attendance';
import { assessments } from './assessments';
import { autosave } from './autosave';
import { assets } from './assets';
import { branding } from './branding';
import { comments } from './comments';
import { common } from './common';
import { copies } from './copies';
import { courses } from './courses';
import { enrollments } from './enrollments';
import { grading } from './grading';
import { home } from './home';
import { library } from './library';
import { markdown } from './markdown';
import { materials } from './materials';
import { navigation } from './navigation';
import { participant } from './participant';
import { people } from './people';
import { platform, problems } from './platform';
import { progress } from './progress';
import { reportDetails } from './report-details';
import { reports } from './reports';
import { schedule } from './schedule';
import { sessions } from './sessions';
import { settings } from './settings';
import { storefront } from './storefront';
import { submissions } from './submissions';
import { syllabus } from './syllabus';

/** One file for each area of the app, used as `t('common.retry')`. */
export const en = {
  accounts,
  attendance,
  assessments,
  autosave,
  assets,
  branding,
  comments,
  common,
  copies,
  courses,
  enrollments,
  grading,
  home,
  library,
  markdown,
  materials,
  navigation,
  participant,
  people,
  platform,
  problems,
  progress,
  reportDetails,
  reports,
  schedule,
  sessions,
  settings,
  storefront,
  submissions,
  syllabus,
} as const;
