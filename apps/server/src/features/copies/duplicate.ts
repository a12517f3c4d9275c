import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { lockLooseItem, withAttached } from '../syllabus/items.ts';
import { lockSection } from '../syllabus/sections.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { copyIdOf, copySyllabus, listItems, planCopy } from './copy-syllabus.ts';

export async function duplicateItem(
  context: Context,
  caller: Caller,
  id: string,
  title: string | undefined,
): Promise<string> {
  const { course, item } = await lockLooseItem(context, caller, id);
  const plan = planCopy({ sections: [], items: await listItems(context, withAttached(id)) });
  await copySyllabus(context, course, { ...plan, renamed: { id, title }, asDrafts: true });
  return copyIdOf(plan, item.id);
}

export async function duplicateSection(
  context: Context,
  caller: Caller,
  id: string,
  title: string | undefined,
): Promise<string> {
  const { course, section } = await lockSection(context, caller, id);
  const plan = planCopy({
    sections: [{ ...section, title: title ?? section.title }],
    items: await listItems(context, eq(syllabusItems.sectionId, id)),
  });
  await copySyllabus(context, course, { ...plan, asDrafts: true });
  return copyIdOf(plan, section.id);
}
