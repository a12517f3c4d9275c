import type { SavedRubric } from '@lectern/core/contract/library';
import type { Person } from './people.ts';

const LEVELS = [
  { points: 0, label: 'Not yet' },
  { points: 1, label: 'Partly' },
  { points: 2, label: 'Fully' },
];

/** Each criterion is worth 0, 1 or 2. */
export function saveRubric(
  { api }: Person,
  title: string,
  criteria = ['Accuracy', 'Clarity'],
): Promise<SavedRubric> {
  return api.library.saveRubric({
    title,
    criteria: criteria.map((criterion) => ({ title: criterion, levels: LEVELS })),
  });
}
