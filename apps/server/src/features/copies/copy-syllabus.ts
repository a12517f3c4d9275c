import { randomUUID } from 'node:crypto';
import type { NewDates } from '@lectern/core/rules/new-run';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../../platform/context.ts';
import { assessments, attachments, questions } from '../assessments/tables.ts';
import type { CourseRow } from '../courses/tables.ts';
import { materials } from '../materials/tables.ts';
import { sessions } from '../sessions/tables.ts';
import { insertItems } from '../syllabus/items.ts';
import { renumber } from '../syllabus/order.ts';
import { insertSections } from '../syllabus/sections.ts';
import { isKept, syllabusItems, type ItemRow, type SectionRow } from '../syllabus/tables.ts';
import { copyRows, type Changes, type Replacements } from './copy-rows.ts';

// Every column of a copied row is carried over, except for what these name as belonging to one run.

const ifArchive = (column: PgColumn) =>
  sql`case when ${sessions.type} = 'archive' then ${column} end`;

const freshSession: Changes<typeof sessions> = {
  status: 'scheduled',
  cancelReason: null,
  recordingAssetId: ifArchive(sessions.recordingAssetId),
  videoUrl: ifArchive(sessions.videoUrl),
};

const freshAssessment: Changes<typeof assessments> = { keysReleased: false };

interface Originals {
  sections: SectionRow[];
  items: ItemRow[];
}

interface Plan extends Originals, Replacements {
  /** Names the copy of one of the items. */
  renamed?: { id: string; title: string | undefined };
  /** For copies within a course, where participants would otherwise be set the same work twice. */
  asDrafts?: boolean;
}

export function listItems({ db }: Context, which: SQL | undefined): Promise<ItemRow[]> {
  return db.select().from(syllabusItems).where(and(which, isKept));
}

/** Gives each original the id that its copy will have. */
export function planCopy(originals: Originals, dates: NewDates = new Map()): Plan {
  const rows = [...originals.sections, ...originals.items];
  return { ...originals, dates, ids: new Map(rows.map(({ id }) => [id, randomUUID()])) };
}

export function copyIdOf({ ids }: Replacements, id: string): string {
  return ids.get(id) ?? id;
}

async function copyPlaces(context: Context, into: CourseRow, plan: Plan): Promise<void> {
  const linked = (id: string | null) => id && copyIdOf(plan, id);
  // Less than a move's half step, so that a copy beside its original comes right after it.
  const placeOf = ({ id, position }: SectionRow | ItemRow) => ({
    id: copyIdOf(plan, id),
    position: position + 0.25,
  });
  const sections = plan.sections.map((section) => ({
    ...section,
    ...placeOf(section),
    releaseAt:
      section.releaseAt && (plan.dates.get(section.releaseAt.getTime()) ?? section.releaseAt),
  }));
  const items = plan.items.map((item) => ({
    ...item,
    ...placeOf(item),
    sectionId: linked(item.sectionId),
    sessionId: linked(item.sessionId),
  }));
  await insertSections(context, into, sections);
  await insertItems(context, into, items);
}

async function copyContent(context: Context, plan: Plan): Promise<void> {
  const itemIds = plan.items.map(({ id }) => id);
  const { renamed, asDrafts } = plan;
  const titleOf = ({ id, title }: { id: PgColumn; title: PgColumn }) =>
    renamed?.title && sql`case when ${id} = ${renamed.id} then ${renamed.title} else ${title} end`;
  const isCurrent = eq(
    questions.edition,
    sql`(select ${assessments.edition} from ${assessments}
      where ${eq(assessments.id, questions.assessmentId)})`,
  );

  await copyRows(context, plan, sessions, inArray(sessions.id, itemIds), {
    ...freshSession,
    title: titleOf(sessions),
  });
  await copyRows(context, plan, materials, inArray(materials.id, itemIds), {
    title: titleOf(materials),
  });
  await copyRows(context, plan, assessments, inArray(assessments.id, itemIds), {
    ...freshAssessment,
    title: titleOf(assessments),
    isDraft: asDrafts,
  });
  await copyRows(
    context,
    plan,
    questions,
    and(inArray(questions.assessmentId, itemIds), isCurrent),
    {
      id: sql`gen_random_uuid()`,
    },
  );
  await copyRows(context, plan, attachments, inArray(attachments.assessmentId, itemIds));
}

/** Copies sections and items into a locked course, in the same few queries however many they are. */
export async function copySyllabus(context: Context, into: CourseRow, plan: Plan): Promise<void> {
  await copyPlaces(context, into, plan);
  await copyContent(context, plan);
  // Only now is it known which copy is the feedback survey, which goes last.
  await renumber(context, into.id);
}
