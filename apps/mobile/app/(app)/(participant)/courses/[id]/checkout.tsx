import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CheckoutScreen } from '@/features/enrollments/checkout-screen';

export default function CheckoutRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CheckoutScreen courseId={id} />;
}
