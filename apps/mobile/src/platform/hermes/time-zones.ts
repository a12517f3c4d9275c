// @date-fns/tz reads offsets from `Intl.DateTimeFormat`. Hermes's cannot be relied on for them, and
// on iOS it refuses zones such as Asia/Kolkata. The order of these imports matters.
import { deviceZone } from './device-zone';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
import { isTimeZone } from '@lectern/core/rules/time';

type Polyfill = typeof Intl.DateTimeFormat & { __setDefaultTimeZone: (zone: string) => void };

// A zone that it does not know leaves UTC, which the app then names beside each time.
if (isTimeZone(deviceZone)) (Intl.DateTimeFormat as Polyfill).__setDefaultTimeZone(deviceZone);
