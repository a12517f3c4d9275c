import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AnnouncementScreen } from '@/features/announcements/announcement-screen';

export default function AnnouncementRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AnnouncementScreen id={id} />;
}
