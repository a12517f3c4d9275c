import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PreviewScreen } from '@/features/courses/preview-screen';

export default function PreviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PreviewScreen id={id} />;
}
