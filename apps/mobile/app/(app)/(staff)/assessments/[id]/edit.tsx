import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditAssessmentScreen } from '@/features/assessments/editor-screen';

export default function EditAssessmentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditAssessmentScreen id={id} />;
}
