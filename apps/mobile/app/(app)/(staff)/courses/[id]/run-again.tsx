import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RunAgainScreen } from '@/features/copies/run-again-screen';

export default function RunAgainRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RunAgainScreen id={id} />;
}
