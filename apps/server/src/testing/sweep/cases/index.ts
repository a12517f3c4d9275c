import type { Contract } from '@lectern/core/contract';
import type { Cases } from '../case.ts';
import { accountCases } from './accounts.ts';
import { assetCases } from './assets.ts';
import { courseCases } from './courses.ts';
import { enrollmentCases } from './enrollments.ts';
import { homeCases } from './home.ts';
import { institutionCases } from './institutions.ts';
import { memberCases } from './members.ts';
import { sessionCases } from './sessions.ts';
import { syllabusCases } from './syllabus.ts';
import { systemCases } from './system.ts';

export const cases: { [Feature in keyof Contract]: Cases<Contract[Feature]> } = {
  accounts: accountCases,
  assets: assetCases,
  courses: courseCases,
  enrollments: enrollmentCases,
  home: homeCases,
  institutions: institutionCases,
  members: memberCases,
  sessions: sessionCases,
  syllabus: syllabusCases,
  system: systemCases,
};
