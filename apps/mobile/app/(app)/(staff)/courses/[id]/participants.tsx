import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ParticipantsScreen } from '@/features/enrollments/participants-screen';

export default function ParticipantsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ParticipantsScreen courseId={id} />;
}
