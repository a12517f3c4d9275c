import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ViewerScreen } from '@/features/progress/viewer-screen';

export default function ViewerRoute(): ReactNode {
  const { id, course } = useLocalSearchParams<{ id: string; course?: string }>();
  return <ViewerScreen id={id} courseId={course} />;
}
