import { timestamp, uuid } from 'drizzle-orm/pg-core';

const moment = () => timestamp({ withTimezone: true, precision: 3 });
const generatedId = () => uuid().primaryKey().defaultRandom();

/** No column defaults to `now()`: every instant comes from the injected clock. */
export function instant(): ReturnType<typeof moment> {
  return moment();
}

export function primaryId(): ReturnType<typeof generatedId> {
  return generatedId();
}
