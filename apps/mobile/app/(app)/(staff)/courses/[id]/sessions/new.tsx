import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SessionEditorScreen } from '@/features/sessions/session-editor-screen';

export default function NewSessionRoute(): ReactNode {
  const { id, sectionId } = useLocalSearchParams<{ id: string; sectionId?: string }>();
  return <SessionEditorScreen courseId={id} sectionId={sectionId} />;
}
