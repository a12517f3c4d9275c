import type { Group } from '@lectern/core/rules/outline';
import { useState } from 'react';
import { serverNow } from '@/platform/clock';

/** Up to this many rows, every section starts open. */
const SHORT_SYLLABUS = 12;

export interface Folds {
  isOpen: (sectionId: string) => boolean;
  setOpen: (sectionIds: string[], open: boolean) => void;
}

function hasSessionToCome({ entries }: Group): boolean {
  const now = serverNow().toISOString();
  return entries.some((entry) => entry.kind === 'session' && (entry.item.startsAt ?? '') > now);
}

/** Which sections are open. A long syllabus opens where the teaching has got to. */
export function useFolds(groups: Group[]): Folds {
  const [chosen, setChosen] = useState<Record<string, boolean>>({});
  const inSections = groups.filter(({ section }) => section);
  const current = inSections.find(hasSessionToCome) ?? inSections[0];
  const isShort = groups.flatMap(({ entries }) => entries).length <= SHORT_SYLLABUS;
  const byDefault = inSections.flatMap((group) =>
    group.section && !(group.section.id in chosen)
      ? [[group.section.id, isShort || group === current] as const]
      : [],
  );
  // Settled when a section is first seen, so that no edit folds one under the finger.
  if (byDefault.length > 0) setChosen({ ...chosen, ...Object.fromEntries(byDefault) });

  return {
    isOpen: (sectionId) => chosen[sectionId] ?? false,
    setOpen: (sectionIds, open) =>
      setChosen((before) => ({
        ...before,
        ...Object.fromEntries(sectionIds.map((id) => [id, open])),
      })),
  };
}
