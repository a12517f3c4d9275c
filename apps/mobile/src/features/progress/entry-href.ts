import type { Entry } from '@lectern/core/rules/outline';
import type { Href } from 'expo-router';

/** Naming the course lets the viewer draw itself at once, and offline, from the cached syllabus. */
export function entryHref({ kind, item }: Entry): Href {
  if (kind === 'assessment') return `/assessments/${item.id}`;
  return `/items/${item.id}?course=${item.courseId}`;
}
