import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ToOwnCertificate } from '@/features/certificates/to-own-certificate';

export default function OwnCertificateRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ToOwnCertificate courseId={id} />;
}
