import type { Entry, Group } from '@lectern/core/rules/outline';
import type { ItemPlace, Move } from '@lectern/core/rules/outline-moves';

export interface Box {
  top: number;
  left: number;
  width: number;
  height: number;
}

/** The boxes on screen, by the id of their item or section. A folded section's items have none. */
type Boxes = ReadonlyMap<string, Box>;

export interface Subject {
  kind: Entry['kind'] | 'section';
  id: string;
  title: string;
}

/** Somewhere to drop: a line between rows, or a whole box to drop into. */
export interface Slot extends Box {
  move: Move;
}

/** The key of the box around the items that are in no section. */
export const NO_SECTION = 'none';

const HALF_GAP = 4;

const lineAbove = (box: Box): Box => ({ ...box, top: box.top - HALF_GAP, height: 0 });
const lineBelow = (box: Box): Box => ({ ...box, top: box.top + box.height + HALF_GAP, height: 0 });

function slot(box: Box | undefined, move: Move, shape = (whole: Box) => whole): Slot[] {
  return box ? [{ ...shape(box), move }] : [];
}

function sectionSlots(groups: Group[], id: string, boxes: Boxes): Slot[] {
  const ids = groups.flatMap(({ section }) => section?.id ?? []);
  return [
    ...ids.flatMap((beforeId) =>
      slot(boxes.get(beforeId), { of: 'section', id, beforeId }, lineAbove),
    ),
    ...slot(boxes.get(ids.at(-1) ?? id), { of: 'section', id, beforeId: null }, lineBelow),
  ];
}

function itemSlots({ section, entries }: Group, subject: Subject, boxes: Boxes): Slot[] {
  const sectionId = section?.id ?? null;
  const to = (place: Omit<ItemPlace, 'sectionId'>): Move => ({
    of: 'item',
    id: subject.id,
    sectionId,
    ...place,
  });
  const rows = entries.flatMap((entry) => [entry.item, ...attachedTo(entry)]);
  const [first, last] = [rows[0], rows.at(-1)].map((row) => row && boxes.get(row.id));
  if (!first || !last) return slot(boxes.get(sectionId ?? NO_SECTION), to({ beforeId: null }));

  const between = entries.flatMap(({ item }) =>
    slot(boxes.get(item.id), to({ beforeId: item.id }), lineAbove),
  );
  const atTheEnd = slot(
    { ...first, top: last.top, height: last.height },
    to({ beforeId: null }),
    lineBelow,
  );
  const sessions = entries.filter(({ kind }) => kind === 'session' && subject.kind === 'material');
  const onSessions = sessions.flatMap((entry) => {
    const sessionId = entry.item.id;
    const attached = attachedTo(entry);
    const lastOnIt = to({ sessionId, beforeId: null });
    return [
      ...slot(boxes.get(sessionId), lastOnIt),
      ...attached.flatMap(({ id }) =>
        slot(boxes.get(id), to({ sessionId, beforeId: id }), lineAbove),
      ),
      // Just inside the last row, since the line under it leads off the session.
      ...slot(boxes.get(attached.at(-1)?.id ?? ''), lastOnIt, (box) =>
        lineBelow({ ...box, height: box.height - 3 * HALF_GAP }),
      ),
    ];
  });
  return [...between, ...atTheEnd, ...onSessions];
}

function attachedTo(entry: Entry): { id: string }[] {
  return entry.kind === 'session' ? entry.attached : [];
}

export function slotsFor(groups: Group[], subject: Subject, boxes: Boxes): Slot[] {
  if (subject.kind === 'section') return sectionSlots(groups, subject.id, boxes);
  return groups.flatMap((group) => itemSlots(group, subject, boxes));
}

export function nearestSlot(slots: Slot[], y: number): Slot | undefined {
  const distance = ({ top, height }: Slot) => Math.abs(top + height / 2 - y);
  return slots.reduce<Slot | undefined>(
    (best, next) => (best && distance(best) <= distance(next) ? best : next),
    undefined,
  );
}
