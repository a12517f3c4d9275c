import type { Entry } from '@lectern/core/rules/outline';
import type { Href } from 'expo-router';
import { use } from 'react';
import { PreviewedAs } from './previewed-as';

/** Naming the course lets the viewer draw itself at once, and offline, from the cached syllabus. */
export function useEntryHref(): (entry: Entry) => Href {
  const audience = use(PreviewedAs);
  return ({ kind, item }) => {
    if (audience) return `/items/${item.id}?course=${item.courseId}&as=${audience}`;
    if (kind === 'assessment') return `/assessments/${item.id}`;
    return `/items/${item.id}?course=${item.courseId}`;
  };
}

/** Where an item's "back to the course" leads. */
export function useCourseHref(courseId: string): Href {
  const audience = use(PreviewedAs);
  return audience ? `/courses/${courseId}/preview?tab=${audience}` : `/courses/${courseId}`;
}
