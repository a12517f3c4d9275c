import type { AssessmentSummary } from '../contract/assessments.ts';
import type { Course } from '../contract/courses.ts';
import type { Material } from '../contract/materials.ts';
import type { Session } from '../contract/sessions.ts';
import type { Section } from '../contract/syllabus.ts';
import { groupBy } from './lists.ts';

export type Entry =
  | { kind: 'session'; item: Session; attached: Material[] }
  | { kind: 'material'; item: Material }
  | { kind: 'assessment'; item: AssessmentSummary };

export interface Group {
  /** Null for the items that are in no section, which come first. */
  section: Section | null;
  entries: Entry[];
}

type Syllabus = Pick<Course, 'sections' | 'sessions' | 'materials' | 'assessments'>;

/**
 * A course's lists, woven into the syllabus as people read it. The first group may be empty.
 * The feedback survey is in no group: it stands after them all.
 */
export function outlineOf({ sections, sessions, materials, assessments }: Syllabus): Group[] {
  const bySession = groupBy(materials, (material) => material.sessionId);
  const entries = [
    ...sessions.map((item): Entry => ({
      kind: 'session',
      item,
      attached: bySession.get(item.id) ?? [],
    })),
    ...(bySession.get(null) ?? []).map((item): Entry => ({ kind: 'material', item })),
    ...assessments
      .filter((item) => !item.isFeedback)
      .map((item): Entry => ({ kind: 'assessment', item })),
  ].sort((one, other) => one.item.order - other.item.order);

  const bySection = groupBy(entries, (entry) => entry.item.sectionId);
  return [null, ...sections].map((section) => ({
    section,
    entries: bySection.get(section?.id ?? null) ?? [],
  }));
}
