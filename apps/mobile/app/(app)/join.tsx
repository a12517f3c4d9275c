import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { JoinScreen } from '@/features/accounts/join-screen';

export default function JoinRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return <JoinScreen invite={code} />;
}
