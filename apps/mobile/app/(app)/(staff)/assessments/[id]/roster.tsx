import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RosterScreen } from '@/features/grading/roster/roster-screen';

export default function RosterRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RosterScreen assessmentId={id} />;
}
