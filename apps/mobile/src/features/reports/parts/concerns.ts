import type { Concern } from '@lectern/core/rules/attention';
import { formatPercent } from '@/platform/format';
import { i18n } from '@/platform/i18n';

/** Why someone needs attention, as in "Missed 3 sessions in a row · 2 pieces of work missing". */
export function describeConcerns(concerns: Concern[], separator = ' · '): string {
  const describe = ({ kind, figure }: Concern): string =>
    i18n.t(`reports.concerns.${kind}`, { count: figure, percent: formatPercent(figure) });
  return concerns.map(describe).join(separator);
}
