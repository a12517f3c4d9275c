import type { Contract } from '@lectern/core/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../../platform/context.ts';
import { hasChanges, only } from '../../../platform/database/queries.ts';
import type { InputOf } from '../../../platform/http/router.ts';
import { lockInstitution } from '../../../platform/institution-lock.ts';
import { found, Problem } from '../../../platform/problem.ts';
import { assertNotStale } from '../../../platform/stale-edits.ts';
import { assertAttachableImage } from '../../assets/access.ts';
import { courses } from '../../courses/tables.ts';
import { certificates } from '../tables.ts';
import { certificateTemplates as templates, type TemplateRow } from './tables.ts';

/** Few enough to list at once. */
const MAX_TEMPLATES = 100;

function ownTemplates({ institutionId }: Caller, id?: string): SQL | undefined {
  return and(eq(templates.institutionId, institutionId), id ? eq(templates.id, id) : undefined);
}

export function listTemplates({ db }: Context, caller: Caller): Promise<TemplateRow[]> {
  return db
    .select()
    .from(templates)
    .where(ownTemplates(caller))
    .orderBy(templates.createdAt, templates.id);
}

export async function readTemplate(
  { db }: Context,
  caller: Caller,
  id: string,
): Promise<TemplateRow> {
  return found(await db.select().from(templates).where(ownTemplates(caller, id)));
}

async function lockTemplate({ db }: Context, caller: Caller, id: string): Promise<TemplateRow> {
  return found(await db.select().from(templates).where(ownTemplates(caller, id)).for('update'));
}

export async function createTemplate(
  context: Context,
  caller: Caller,
  fields: InputOf<Contract['certificates']['createTemplate']>,
): Promise<string> {
  const { db, clock } = context;
  const { institutionId } = caller;
  await lockInstitution(context, institutionId);
  if ((await db.$count(templates, ownTemplates(caller))) >= MAX_TEMPLATES) {
    throw new Problem('too_many_templates', { values: { max: MAX_TEMPLATES } });
  }
  const { backgroundAssetId } = fields;
  if (backgroundAssetId) await assertAttachableImage(context, caller, backgroundAssetId);
  const row = { ...fields, institutionId, createdAt: clock.now() };
  return only(await db.insert(templates).values(row).returning()).id;
}

export async function updateTemplate(
  context: Context,
  caller: Caller,
  id: string,
  { base, ...changes }: InputOf<Contract['certificates']['updateTemplate']>,
): Promise<void> {
  assertNotStale(await lockTemplate(context, caller, id), changes, base);
  const { backgroundAssetId } = changes;
  if (backgroundAssetId) await assertAttachableImage(context, caller, backgroundAssetId);
  if (!hasChanges(changes)) return;
  await context.db.update(templates).set(changes).where(ownTemplates(caller, id));
}

export async function removeTemplate(context: Context, caller: Caller, id: string): Promise<void> {
  const { db } = context;
  // The lock waits for any course that is taking this template up.
  await lockTemplate(context, caller, id);
  if ((await db.$count(courses, eq(courses.certificateTemplateId, id))) > 0) {
    throw new Problem('template_in_use');
  }
  const issuedFromIt = and(
    eq(certificates.institutionId, caller.institutionId),
    eq(certificates.templateId, id),
  );
  await db.update(certificates).set({ templateId: null }).where(issuedFromIt);
  await db.delete(templates).where(ownTemplates(caller, id));
}
