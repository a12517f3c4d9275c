import { accountProblems, accounts } from './accounts.ts';
import { announcementProblems, announcements } from './announcements.ts';
import { assessmentProblems, assessments } from './assessments.ts';
import { assetProblems, assets } from './assets.ts';
import { certificateProblems, certificates } from './certificates.ts';
import { comments } from './comments.ts';
import { copies } from './copies.ts';
import { attendance, attendanceProblems } from './attendance.ts';
import { courseProblems, courses } from './courses.ts';
import { desk, deskProblems } from './desk.ts';
import { enrollmentProblems, enrollments } from './enrollments.ts';
import { grading, gradingProblems } from './grading.ts';
import { home } from './home.ts';
import { importProblems, imports } from './imports.ts';
import { institutionProblems, institutions } from './institutions.ts';
import { library, libraryProblems } from './library.ts';
import { live, liveProblems } from './live.ts';
import { materials } from './materials.ts';
import { memberProblems, members } from './members.ts';
import { messages } from './messages.ts';
import { notices } from './notices.ts';
import { progress, progressProblems } from './progress.ts';
import { schedule } from './schedule.ts';
import { reports } from './reports.ts';
import { sales } from './sales.ts';
import { sessionProblems, sessions } from './sessions.ts';
import { storefront } from './storefront.ts';
import { submissionProblems, submissions } from './submissions.ts';
import { syllabus, syllabusProblems } from './syllabus.ts';
import { system, systemProblems } from './system.ts';

/** Every route, by feature. Validation, access, the client and OpenAPI all come from here. */
export const contract = {
  accounts,
  announcements,
  assessments,
  assets,
  attendance,
  certificates,
  comments,
  copies,
  courses,
  desk,
  enrollments,
  grading,
  home,
  imports,
  institutions,
  library,
  live,
  materials,
  members,
  messages,
  notices,
  progress,
  schedule,
  reports,
  sales,
  sessions,
  storefront,
  submissions,
  syllabus,
  system,
} as const;
export type Contract = typeof contract;

export const problems = {
  ...accountProblems,
  ...announcementProblems,
  ...assessmentProblems,
  ...assetProblems,
  ...attendanceProblems,
  ...certificateProblems,
  ...courseProblems,
  ...deskProblems,
  ...enrollmentProblems,
  ...gradingProblems,
  ...importProblems,
  ...institutionProblems,
  ...libraryProblems,
  ...liveProblems,
  ...memberProblems,
  ...progressProblems,
  ...sessionProblems,
  ...submissionProblems,
  ...syllabusProblems,
  ...systemProblems,
} as const;
export type ProblemCode = keyof typeof problems;
