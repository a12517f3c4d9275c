import { eq } from 'drizzle-orm';
import { institutions } from '../features/institutions/tables.ts';
import type { Context } from './context.ts';

/** Serialises changes whose guard spans an institution, such as its last admin or its storage. */
export async function lockInstitution({ db }: Context, institutionId: string): Promise<void> {
  await db
    .select({ id: institutions.id })
    .from(institutions)
    .where(eq(institutions.id, institutionId))
    .for('no key update');
}
