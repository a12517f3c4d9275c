import { formatPercent } from '@/platform/format';
import { i18n } from '@/platform/i18n';
import type { Report } from '../report';

export type Item = Report<'engagement'>['items'][number];

export function itemKind({ kind }: Item): string {
  return i18n.t(kind === 'recording' ? 'sessions.untitled.archive' : `materials.kind.${kind}`);
}

export function itemTitle(item: Item): string {
  return item.title ?? itemKind(item);
}

/** "81%", or for a video "81% · 86% watched". */
export function itemReach({ openedPct, watchedPct }: Item): string {
  const opened = formatPercent(openedPct);
  if (watchedPct === null) return opened;
  const watched = formatPercent(watchedPct);
  return i18n.t('reportDetails.engagement.openedAndWatched', { opened, watched });
}
