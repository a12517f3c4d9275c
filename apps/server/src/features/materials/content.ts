import type { MaterialDetail } from '@lectern/core/contract/materials';
import type { Caller, Context } from '../../platform/context.ts';
import { findOpenableItem } from '../progress/read.ts';
import { readerFor } from '../syllabus/reader.ts';
import { readMaterial } from './read.ts';

export async function readOpenableMaterial(
  context: Context,
  caller: Caller,
  id: string,
): Promise<MaterialDetail> {
  await findOpenableItem(context, caller, id);
  return readMaterial(context, readerFor(context, caller), id);
}
