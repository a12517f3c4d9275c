import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EligibilityScreen } from '@/features/certificates/eligibility-screen';

export default function EligibilityRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EligibilityScreen courseId={id} />;
}
