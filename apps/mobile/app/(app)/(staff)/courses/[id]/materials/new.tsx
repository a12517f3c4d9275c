import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewMaterialScreen } from '@/features/materials/new-material-screen';

type Params = { id: string; kind?: string; sectionId?: string; sessionId?: string };

export default function NewMaterialRoute(): ReactNode {
  const { id, kind, sectionId, sessionId } = useLocalSearchParams<Params>();
  return (
    <NewMaterialScreen
      courseId={id}
      shape={kind === 'link' ? 'link' : 'page'}
      place={{ sectionId, sessionId }}
    />
  );
}
