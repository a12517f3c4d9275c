import { i18n } from '@/platform/i18n';
import type { Report } from '../report';

export type Item = Report<'engagement'>['items'][number];

export function itemKind({ kind }: Item): string {
  return i18n.t(kind === 'recording' ? 'sessions.untitled.archive' : `materials.kind.${kind}`);
}

export function itemTitle(item: Item): string {
  return item.title ?? itemKind(item);
}
