import { router } from 'expo-router';
import { useEffect, useState } from 'react';

// Opening checkout takes a seat. The tap that asks for one is kept here, where no link can put it.

let askedFor: string | undefined;

export function openCheckout(courseId: string, how: 'push' | 'replace' = 'push'): void {
  askedFor = courseId;
  router[how](`/courses/${courseId}/checkout`);
}

function forgetAsking(): void {
  askedFor = undefined;
}

/** Whether this screen was reached through `openCheckout`. */
export function useWasAskedFor(courseId: string): boolean {
  const [wasAsked] = useState(() => askedFor === courseId);
  useEffect(forgetAsking, []);
  return wasAsked;
}
