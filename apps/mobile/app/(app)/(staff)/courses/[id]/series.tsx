import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SeriesScreen } from '@/features/sessions/series-screen';

export default function SeriesRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SeriesScreen courseId={id} />;
}
