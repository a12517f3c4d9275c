import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditMaterialScreen } from '@/features/materials/material-editor-screen';

export default function EditMaterialRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditMaterialScreen id={id} />;
}
