import type { en } from '@/locales/en';
import { i18n } from '@/platform/i18n';
import type { Explanation } from '../parts/how-button';

export function explainDetails(...topics: (keyof typeof en.reportDetails.how)[]): Explanation[] {
  return topics.map((topic) => i18n.t(`reportDetails.how.${topic}`, { returnObjects: true }));
}
