import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RegisterScreen } from '@/features/accounts/register-screen';

export default function RegisterRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return <RegisterScreen invite={code} />;
}
