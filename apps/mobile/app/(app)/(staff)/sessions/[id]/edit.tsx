import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditSessionScreen } from '@/features/sessions/session-editor-screen';

export default function EditSessionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditSessionScreen id={id} />;
}
