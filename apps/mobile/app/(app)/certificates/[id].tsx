import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CertificateScreen } from '@/features/certificates/certificate-screen';

export default function CertificateRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CertificateScreen id={id} />;
}
