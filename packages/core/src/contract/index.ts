import { accountProblems, accounts } from './accounts.ts';
import { assetProblems, assets } from './assets.ts';
import { courseProblems, courses } from './courses.ts';
import { enrollmentProblems, enrollments } from './enrollments.ts';
import { home } from './home.ts';
import { institutionProblems, institutions } from './institutions.ts';
import { memberProblems, members } from './members.ts';
import { sessionProblems, sessions } from './sessions.ts';
import { syllabus, syllabusProblems } from './syllabus.ts';
import { system, systemProblems } from './system.ts';

/** Every route, by feature. Validation, access, the client and OpenAPI all come from here. */
export const contract = {
  accounts,
  assets,
  courses,
  enrollments,
  home,
  institutions,
  members,
  sessions,
  syllabus,
  system,
} as const;
export type Contract = typeof contract;

export const problems = {
  ...accountProblems,
  ...assetProblems,
  ...courseProblems,
  ...enrollmentProblems,
  ...institutionProblems,
  ...memberProblems,
  ...sessionProblems,
  ...syllabusProblems,
  ...systemProblems,
} as const;
export type ProblemCode = keyof typeof problems;
