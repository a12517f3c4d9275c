import { TZDate } from '@date-fns/tz';
import { formatMoney } from '@lectern/core/rules/money';
import { shownPercent } from '@lectern/core/rules/scoring';
import { format } from 'date-fns/format';
import { serverNow } from './clock';
import { i18n } from './i18n';
import { useMe } from './sign-in';

type Instant = Date | string;

export interface Formats {
  /** "Tue 2 Mar, 19:00", with the zone where the viewer's clock differs from the institution's. */
  dateTime: (instant: Instant) => string;
  /** "19:00", with the zone likewise. */
  time: (instant: Instant) => string;
  /** A deadline: the time alone if it is today. */
  until: (instant: Instant) => string;
  /** "Tue 2 Mar", with the year unless it is this one. */
  date: (instant: Instant) => string;
  /** "Tuesday, 2 March" */
  longDate: (instant: Instant) => string;
  /** "2 Mar" */
  dayAndMonth: (instant: Instant) => string;
  /** "Tue" */
  weekday: (instant: Instant) => string;
  money: (amountMinor: number, currency: string) => string;
  percent: typeof formatPercent;
  points: typeof formatPoints;
}

const NOTHING_TO_SHOW = '–';

/** "89.7%", never rounded up to a threshold that it misses. */
export function formatPercent(percent: number | null): string {
  if (percent === null) return NOTHING_TO_SHOW;
  const style = { style: 'percent', maximumFractionDigits: 1 } as const;
  return (shownPercent(percent) / 100).toLocaleString(i18n.language, style);
}

/** "7.5" */
function formatPoints(points: number | null): string {
  return points?.toLocaleString(i18n.language, { maximumFractionDigits: 2 }) ?? NOTHING_TO_SHOW;
}

let deviceZone: string | undefined;

/** Asked once: on a phone, the question takes milliseconds. */
export function deviceTimeZone(): string {
  return (deviceZone ??= new Intl.DateTimeFormat().resolvedOptions().timeZone);
}

/** Instants are shown in the viewer's zone. */
export function formatsFor(institutionZone: string, viewerZone: string): Formats {
  const show = (instant: Instant, pattern: string, zone = viewerZone): string =>
    format(new TZDate(new Date(instant), zone), pattern);

  const time = (instant: Instant): string => {
    const differs = show(instant, 'xxx') !== show(instant, 'xxx', institutionZone);
    return show(instant, differs ? 'HH:mm O' : 'HH:mm');
  };

  const date = (instant: Instant): string => {
    const isThisYear = show(instant, 'yyyy') === show(serverNow(), 'yyyy');
    return show(instant, isThisYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
  };

  const dateTime = (instant: Instant): string => `${date(instant)}, ${time(instant)}`;

  return {
    dateTime,
    until: (instant) => (date(instant) === date(serverNow()) ? time(instant) : dateTime(instant)),
    time,
    date,
    longDate: (instant) => show(instant, 'EEEE, d MMMM'),
    dayAndMonth: (instant) => show(instant, 'd MMM'),
    weekday: (instant) => show(instant, 'EEE'),
    money: (amountMinor, currency) => formatMoney(amountMinor, currency, i18n.language),
    percent: formatPercent,
    points: formatPoints,
  };
}

export function useFormat(): Formats {
  return formatsFor(useMe().institution.timeZone, deviceTimeZone());
}
