import type { Contract } from '@lectern/core/contract';
import type { Page } from '@lectern/core/contract/fields';
import type { SavedRubric } from '@lectern/core/contract/library';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { keyset, toPage } from '../../platform/database/paging.ts';
import { contains } from '../../platform/database/queries.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { found, Problem } from '../../platform/problem.ts';
import { rubrics } from './tables.ts';

const byName = keyset(sql`lower(${rubrics.title})`, rubrics.id);

function deletableBy({ role, memberId }: Caller): SQL {
  return role === 'admin' ? sql`true` : eq(rubrics.authorId, memberId);
}

function selectRubrics({ db }: Context, caller: Caller, which: SQL | undefined) {
  return db
    .select({
      id: rubrics.id,
      title: rubrics.title,
      criteria: rubrics.criteria,
      canDelete: sql<boolean>`${deletableBy(caller)}`,
      cursor: byName.cursor,
    })
    .from(rubrics)
    .where(and(eq(rubrics.institutionId, caller.institutionId), which));
}

export async function listRubrics(
  context: Context,
  caller: Caller,
  { search, cursor, limit }: InputOf<Contract['library']['rubrics']>,
): Promise<Page<SavedRubric>> {
  const matches = search ? contains(rubrics.title, search) : undefined;
  const rows = await selectRubrics(context, caller, and(matches, byName.after(cursor)))
    .orderBy(...byName.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit);
}

export async function readRubric(
  context: Context,
  caller: Caller,
  id: string,
): Promise<SavedRubric> {
  return found(await selectRubrics(context, caller, eq(rubrics.id, id)));
}

export async function saveRubric(
  { db }: Context,
  { institutionId, memberId }: Caller,
  rubric: InputOf<Contract['library']['saveRubric']>,
): Promise<string> {
  const [saved] = await db
    .insert(rubrics)
    .values({ ...rubric, institutionId, authorId: memberId })
    .onConflictDoNothing()
    .returning({ id: rubrics.id });
  if (!saved) throw new Problem('rubric_name_taken');
  return saved.id;
}

export async function removeRubric({ db }: Context, caller: Caller, id: string): Promise<void> {
  const thisRubric = and(eq(rubrics.institutionId, caller.institutionId), eq(rubrics.id, id));
  found(
    await db
      .delete(rubrics)
      .where(and(thisRubric, deletableBy(caller)))
      .returning({ id: rubrics.id }),
  );
}
