import { accounts } from './accounts';
import { assets } from './assets';
import { certificates } from './certificates';
import { common } from './common';
import { courses } from './courses';
import { enrollments } from './enrollments';
import { home } from './home';
import { materials } from './materials';
import { messages } from './messages';
import { navigation } from './navigation';
import { participant } from './participant';
import { platform, problems } from './platform';
import { progress } from './progress';
import { sessions } from './sessions';
import { storefront } from './storefront';
import { submissions } from './submissions';
import { syllabus } from './syllabus';

/** The areas that the first download draws on. The rest come with the first code fetched later. */
export const wordsAtStart = {
  accounts,
  assets,
  certificates,
  common,
  courses,
  enrollments,
  home,
  materials,
  messages,
  navigation,
  participant,
  platform,
  problems,
  progress,
  sessions,
  storefront,
  submissions,
  syllabus,
} as const;
