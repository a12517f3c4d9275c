import { router } from 'expo-router';

/** Handed over in memory, since a URL would leave the e-mail in the history and in logs. */
let typedEmail = '';

export function openReset(email: string, next?: string): void {
  typedEmail = email;
  router.push({ pathname: '/reset-password', params: { next } });
}

export function emailForReset(): string {
  return typedEmail;
}

export function forgetEmailForReset(): void {
  typedEmail = '';
}
