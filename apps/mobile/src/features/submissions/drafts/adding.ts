import { changeDrafts, currentDrafts, useDrafts, type Slot } from './store';

function slotsAdding(): Slot[] {
  return currentDrafts().adding ?? [];
}

/** Holds the hand-in while files are picked, shrunk and stored: no upload shows for them yet. */
export async function whileAdding(slot: Slot, add: () => Promise<void>): Promise<void> {
  const entry = { ...slot };
  changeDrafts({ adding: [...slotsAdding(), entry] });
  try {
    await add();
  } finally {
    changeDrafts({ adding: slotsAdding().filter((other) => other !== entry) });
  }
}

export function isAddingFiles(submissionId: string, slots = slotsAdding()): boolean {
  return slots.some((slot) => slot.submissionId === submissionId);
}

export function useIsAddingFiles(submissionId: string): boolean {
  return useDrafts(({ adding }) => isAddingFiles(submissionId, adding));
}
