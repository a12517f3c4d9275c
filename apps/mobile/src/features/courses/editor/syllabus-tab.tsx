import type { ReactNode } from 'react';
import { lazyCode, LazyView } from '@/platform/lazy-code';
import { Stack } from '@/ui/layout';
import { OtherRuns } from './other-runs';
import type { TabProps } from './tab-props';

/** Dragging needs two large libraries, which this keeps out of the web app's first download. */
const editorCode = lazyCode(() => import('@/features/syllabus/editor/syllabus-editor'));

// Fetched along with the course editor, so that it also opens once the network has gone.
void Promise.allSettled([editorCode.fetch()]);

export function SyllabusTab({ course }: TabProps): ReactNode {
  return (
    <Stack gap="xl">
      <LazyView code={editorCode}>{(code) => <code.SyllabusEditor course={course} />}</LazyView>
      <OtherRuns courseId={course.id} />
    </Stack>
  );
}
