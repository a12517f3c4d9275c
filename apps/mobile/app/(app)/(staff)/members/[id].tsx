import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MemberScreen } from '@/features/reports/profile/member-screen';

export default function MemberRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemberScreen id={id} />;
}
