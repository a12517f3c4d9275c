import { router } from 'expo-router';

export function openProfile({ memberId }: { memberId: string }): void {
  router.push(`/members/${memberId}`);
}
