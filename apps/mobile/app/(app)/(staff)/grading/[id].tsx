import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GradingScreen } from '@/features/grading/marking/grading-screen';

export default function GradingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GradingScreen submissionId={id} />;
}
