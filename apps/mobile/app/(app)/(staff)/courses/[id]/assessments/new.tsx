import { assessmentKinds } from '@lectern/core/contract/assessments';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditorScreen } from '@/features/assessments/editor-screen';

type Params = { id: string; kind?: string; sectionId?: string };

export default function NewAssessmentRoute(): ReactNode {
  const params = useLocalSearchParams<Params>();
  const kind = assessmentKinds.find((known) => known === params.kind) ?? 'homework';
  return (
    <EditorScreen courseId={params.id} kind={kind} sectionId={params.sectionId || undefined} />
  );
}
