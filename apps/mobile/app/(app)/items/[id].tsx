import { previewAudiences } from '@lectern/core/contract/courses';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ViewerScreen } from '@/features/progress/viewer-screen';

export default function ViewerRoute(): ReactNode {
  const { id, course, as } = useLocalSearchParams<{ id: string; course?: string; as?: string }>();
  const audience = previewAudiences.find((each) => each === as);
  return <ViewerScreen id={id} courseId={course} audience={audience} />;
}
