import { itemFileUse } from '../syllabus/files.ts';
import { materials } from './tables.ts';

export const materialFileUse = itemFileUse(materials.id, materials.assetId);
