import type { Contract } from '@lectern/core/contract';
import type { Cases } from '../case.ts';
import { accountCases } from './accounts.ts';
import { announcementCases } from './announcements.ts';
import { assessmentCases } from './assessments.ts';
import { assetCases } from './assets.ts';
import { attendanceCases } from './attendance.ts';
import { certificateCases } from './certificates.ts';
import { commentCases } from './comments.ts';
import { copyCases } from './copies.ts';
import { courseCases } from './courses.ts';
import { deskCases } from './desk.ts';
import { enrollmentCases } from './enrollments.ts';
import { gradingCases } from './grading.ts';
import { homeCases } from './home.ts';
import { importCases } from './imports.ts';
import { institutionCases } from './institutions.ts';
import { libraryCases } from './library.ts';
import { liveCases } from './live.ts';
import { materialCases } from './materials.ts';
import { memberCases } from './members.ts';
import { messageCases } from './messages.ts';
import { noticeCases } from './notices.ts';
import { progressCases } from './progress.ts';
import { scheduleCases } from './schedule.ts';
import { reportCases } from './reports.ts';
import { saleCases } from './sales.ts';
import { sessionCases } from './sessions.ts';
import { storefrontCases } from './storefront.ts';
import { submissionCases } from './submissions.ts';
import { syllabusCases } from './syllabus.ts';
import { systemCases } from './system.ts';

export const cases: { [Feature in keyof Contract]: Cases<Contract[Feature]> } = {
  accounts: accountCases,
  announcements: announcementCases,
  assessments: assessmentCases,
  assets: assetCases,
  attendance: attendanceCases,
  certificates: certificateCases,
  comments: commentCases,
  copies: copyCases,
  courses: courseCases,
  desk: deskCases,
  enrollments: enrollmentCases,
  grading: gradingCases,
  home: homeCases,
  imports: importCases,
  institutions: institutionCases,
  library: libraryCases,
  live: liveCases,
  materials: materialCases,
  members: memberCases,
  messages: messageCases,
  notices: noticeCases,
  progress: progressCases,
  schedule: scheduleCases,
  reports: reportCases,
  sales: saleCases,
  sessions: sessionCases,
  storefront: storefrontCases,
  submissions: submissionCases,
  syllabus: syllabusCases,
  system: systemCases,
};
