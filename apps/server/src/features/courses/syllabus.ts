import type { Contract } from '@lectern/core/contract';
import type { Context } from '../../platform/context.ts';
import type { ResultOf } from '../../platform/http/router.ts';
import { listAssessments } from '../assessments/list.ts';
import { listMaterials } from '../materials/read.ts';
import { listSessions } from '../sessions/read.ts';
import type { Reader } from '../syllabus/reader.ts';
import { listSections } from '../syllabus/sections.ts';

type Syllabus = Pick<
  ResultOf<Contract['courses']['get']>,
  'sections' | 'sessions' | 'materials' | 'assessments'
>;

export async function readSyllabus(
  context: Context,
  reader: Reader,
  courseId: string,
): Promise<Syllabus> {
  return {
    sections: await listSections(context, courseId),
    sessions: await listSessions(context, reader, courseId),
    assessments: await listAssessments(context, reader, courseId),
    materials: await listMaterials(context, reader, courseId),
  };
}
