import type { Course } from '../contract/courses.ts';
import type { Material } from '../contract/materials.ts';
import type { Session } from '../contract/sessions.ts';
import type { Section } from '../contract/syllabus.ts';

export type Entry =
  { kind: 'session'; item: Session; attached: Material[] } | { kind: 'material'; item: Material };

export interface Group {
  /** Null for the items that are in no section, which come first. */
  section: Section | null;
  entries: Entry[];
}

type Syllabus = Pick<Course, 'sections' | 'sessions' | 'materials'>;

function groupBy<Value>(
  values: Value[],
  keyOf: (value: Value) => string | null,
): Map<string | null, Value[]> {
  const groups = new Map<string | null, Value[]>();
  for (const value of values) {
    const group = groups.get(keyOf(value)) ?? [];
    groups.set(keyOf(value), group);
    group.push(value);
  }
  return groups;
}

/** A course's lists, woven into the syllabus as people read it. The first group may be empty. */
export function outlineOf({ sections, sessions, materials }: Syllabus): Group[] {
  const bySession = groupBy(materials, (material) => material.sessionId);
  const entries = [
    ...sessions.map((item): Entry => ({
      kind: 'session',
      item,
      attached: bySession.get(item.id) ?? [],
    })),
    ...(bySession.get(null) ?? []).map((item): Entry => ({ kind: 'material', item })),
  ].sort((one, other) => one.item.order - other.item.order);

  const bySection = groupBy(entries, (entry) => entry.item.sectionId);
  return [null, ...sections].map((section) => ({
    section,
    entries: bySection.get(section?.id ?? null) ?? [],
  }));
}
