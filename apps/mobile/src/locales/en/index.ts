import { accounts } from './accounts';
import { announcements } from './announcements';
import { attendance } from './attendance';
import { assessments } from './assessments';
import { autosave } from './autosave';
import { assets } from './assets';
import { branding } from './branding';
import { certificates } from './certificates';
import { comments } from './comments';
import { common } from './common';
import { copies } from './copies';
import { courses } from './courses';
import { desk } from './desk';
import { enrollments } from './enrollments';
import { grading } from './grading';
import { home } from './home';
import { imports } from './imports';
import { library } from './library';
import { live } from './live';
import { markdown } from './markdown';
import { materials } from './materials';
import { messages } from './messages';
import { navigation } from './navigation';
import { notices } from './notices';
import { participant } from './participant';
import { people } from './people';
import { platform, problems } from './platform';
import { progress } from './progress';
import { reportDetails } from './report-details';
import { reports } from './reports';
import { sales } from './sales';
import { schedule } from './schedule';
import { sessions } from './sessions';
import { settings } from './settings';
import { storefront } from './storefront';
import { submissions } from './submissions';
import { syllabus } from './syllabus';

/** One file for each area of the app, used as `t('common.retry')`. */
export const en = {
  accounts,
  announcements,
  attendance,
  assessments,
  autosave,
  assets,
  branding,
  certificates,
  comments,
  common,
  copies,
  courses,
  desk,
  enrollments,
  grading,
  home,
  imports,
  library,
  live,
  markdown,
  materials,
  messages,
  navigation,
  notices,
  participant,
  people,
  platform,
  problems,
  progress,
  reportDetails,
  reports,
  sales,
  schedule,
  sessions,
  settings,
  storefront,
  submissions,
  syllabus,
} as const;
