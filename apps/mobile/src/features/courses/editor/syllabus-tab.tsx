import { lazy, Suspense, type ReactNode } from 'react';
import { Stack } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';
import { OtherRuns } from './other-runs';
import type { TabProps } from './tab-props';

/** Dragging needs two large libraries, which this keeps out of the web app's first download. */
async function loadEditor() {
  return { default: (await import('@/features/syllabus/editor/syllabus-editor')).SyllabusEditor };
}

const SyllabusEditor = lazy(loadEditor);

// Fetched along with the course editor, so that it also opens once the network has gone.
void Promise.allSettled([loadEditor()]);

export function SyllabusTab({ course }: TabProps): ReactNode {
  return (
    <Stack gap="xl">
      <Suspense fallback={<LoadingState />}>
        <SyllabusEditor course={course} />
      </Suspense>
      <OtherRuns courseId={course.id} />
    </Stack>
  );
}
