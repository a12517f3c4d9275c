import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RegisterScreen } from '@/features/attendance/register-screen';

export default function RegisterRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RegisterScreen id={id} />;
}
