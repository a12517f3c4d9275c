import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EnrolScreen } from '@/features/accounts/enrol/enrol-screen';

export default function EnrolRoute(): ReactNode {
  const { coursePage } = useLocalSearchParams<{ coursePage: string }>();
  return <EnrolScreen key={coursePage} coursePage={coursePage} />;
}
