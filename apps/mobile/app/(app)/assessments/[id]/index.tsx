import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AssessmentPager } from '@/features/progress/item-pager';
import { AssessmentScreen } from '@/features/submissions/brief/assessment-screen';

export default function AssessmentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AssessmentScreen id={id} pager={(assessment) => <AssessmentPager current={assessment} />} />
  );
}
