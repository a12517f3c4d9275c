import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MyProgressScreen } from '@/features/reports/profile/my-progress-screen';

export default function MyProgressRoute(): ReactNode {
  const { course } = useLocalSearchParams<{ course?: string }>();
  return <MyProgressScreen courseId={course} />;
}
