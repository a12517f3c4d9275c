import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignInScreen } from '@/features/accounts/sign-in-screen';

export default function SignInRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return <SignInScreen invite={code} />;
}
