import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AttemptScreen } from '@/features/submissions/attempt/attempt-screen';

export default function AttemptRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AttemptScreen id={id} />;
}
