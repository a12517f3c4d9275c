import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditTemplateScreen } from '@/features/certificates/template-screen';

export default function EditTemplateRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditTemplateScreen id={id} />;
}
