import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RoomScreen } from '@/features/live/room-screen';

export default function RoomRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoomScreen id={id} />;
}
