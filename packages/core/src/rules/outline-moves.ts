import type { Course } from '../contract/courses.ts';
import type { Entry, Group } from './outline.ts';

export interface ItemPlace {
  sectionId: string | null;
  /** For a material on a session. */
  sessionId?: string | null;
  /** Null for the last place. */
  beforeId: string | null;
}

/** What `moveItem` or `moveSection` is asked for. */
export type Move =
  ({ of: 'item'; id: string } & ItemPlace) | { of: 'section'; id: string; beforeId: string | null };

type Direction = 'up' | 'down';

type Syllabus = Pick<Course, 'sections' | 'sessions' | 'materials' | 'assessments'>;

/** Things that are ordered among themselves: a group's entries, or a session's materials. */
interface Shelf {
  place: Omit<ItemPlace, 'beforeId'>;
  ids: string[];
}

function shelfOf({ section, entries }: Group): Shelf {
  return { place: { sectionId: section?.id ?? null }, ids: entries.map(({ item }) => item.id) };
}

function attachedShelves(entry: Entry): Shelf[] {
  if (entry.kind !== 'session') return [];
  const place = { sectionId: entry.item.sectionId, sessionId: entry.item.id };
  return [{ place, ids: entry.attached.map(({ id }) => id) }];
}

function findShelf(groups: Group[], id: string): Shelf | undefined {
  return groups
    .flatMap((group) => [shelfOf(group), ...group.entries.flatMap(attachedShelves)])
    .find(({ ids }) => ids.includes(id));
}

function sectionIds(groups: Group[]): string[] {
  return groups.flatMap(({ section }) => section?.id ?? []);
}

/** What `id` stands before after one step, or undefined at that end of the list. */
function afterStep(ids: string[], id: string, direction: Direction): string | null | undefined {
  const index = ids.indexOf(id);
  if (direction === 'up') return ids[index - 1];
  return index === ids.length - 1 ? undefined : (ids[index + 2] ?? null);
}

export function stepSection(groups: Group[], id: string, direction: Direction): Move | null {
  const beforeId = afterStep(sectionIds(groups), id, direction);
  return beforeId === undefined ? null : { of: 'section', id, beforeId };
}

/** One step, which at a section's edge leads into the next one. A session's materials stay on it. */
export function stepItem(groups: Group[], id: string, direction: Direction): Move | null {
  const shelf = findShelf(groups, id);
  if (!shelf) return null;
  const beforeId = afterStep(shelf.ids, id, direction);
  if (beforeId !== undefined) return { of: 'item', id, ...shelf.place, beforeId };
  if (shelf.place.sessionId) return null;

  const index = groups.findIndex(({ section }) => (section?.id ?? null) === shelf.place.sectionId);
  const neighbour = groups[direction === 'up' ? index - 1 : index + 1];
  if (!neighbour) return null;
  const { place, ids } = shelfOf(neighbour);
  return { of: 'item', id, ...place, beforeId: direction === 'up' ? null : (ids[0] ?? null) };
}

/** Whether a move would leave things as they are. */
export function changesNothing(groups: Group[], move: Move): boolean {
  const staysIn = (ids: string[]) =>
    [move.id, ids[ids.indexOf(move.id) + 1] ?? null].includes(move.beforeId);
  if (move.of === 'section') return staysIn(sectionIds(groups));
  const shelf = findShelf(groups, move.id);
  return (
    shelf?.place.sectionId === move.sectionId &&
    (shelf.place.sessionId ?? null) === (move.sessionId ?? null) &&
    staysIn(shelf.ids)
  );
}

function orderBefore(all: { id: string; order: number }[], beforeId: string | null): number {
  const orders = all.map(({ order }) => order);
  const next = all.find(({ id }) => id === beforeId)?.order ?? Math.max(...orders) + 1;
  return (Math.max(next - 1, ...orders.filter((order) => order < next)) + next) / 2;
}

/** The course as it will read once the server has made the move. Unmoved items stay the same objects. */
export function withMove<Moved extends Syllabus>(course: Moved, move: Move): Moved {
  const { sections, sessions, materials, assessments } = course;
  const changed = <Row extends { id: string; order: number }>(rows: Row[], changes: object) =>
    rows
      .map((row) => (row.id === move.id ? { ...row, ...changes } : row))
      .sort((one, other) => one.order - other.order);

  if (move.of === 'section') {
    const order = orderBefore(sections, move.beforeId);
    return { ...course, sections: changed(sections, { order }) };
  }
  const { sectionId, sessionId = null, beforeId } = move;
  const order = orderBefore([...sessions, ...materials, ...assessments], beforeId);
  return {
    ...course,
    sessions: changed(sessions, { order, sectionId }),
    materials: changed(materials, { order, sectionId, sessionId }),
    assessments: changed(assessments, { order, sectionId }),
  };
}
