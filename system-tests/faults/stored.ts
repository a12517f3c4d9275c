import type pg from 'pg';
import type { Fact } from './ledger.ts';

// Read with plain SQL, so that none of the server's own code vouches for the server.

const FACTS = `
  select 'course ' || title as key, status as value from courses
  union all select concat_ws(' ', 'work', course_id, kind), 'set'
    from assessments where kind <> 'survey'
  union all select concat_ws(' ', 'seat', course_id, member_id), 'taken' from enrollments
  union all select 'payment ' || enrollment_id, concat_ws(' ', method, amount_minor)
    from payments where status = 'succeeded'
  union all select 'receipt ' || enrollment_id, receipt_number::text
    from payments where receipt_number is not null
  union all select concat_ws(' ', 'attempt', assessment_id, member_id), attempt::text
    from submissions
  union all select concat_ws(' ', 'answer', submission_id, question_id), value::text
    from answers where value <> 'null'
  union all select 'hand-in ' || id, 'in' from submissions where status <> 'in_progress'
  union all select concat_ws(' ', 'mark', submission_id, question_id), manual_points::text
    from answers join grade_history using (submission_id, question_id)`;

/** Each query gives the rows that break a rule. */
const BREACHES = {
  'More seats than the course has': `
    select id from courses
    where capacity < (select count(*) from enrollments where course_id = courses.id)`,
  'Paid without a seat, or seated without paying': `
    select e.id from enrollments e left join payments on enrollment_id = e.id
    where (e.status = 'active') <> (payments.status is not distinct from 'succeeded')`,
  'Paid by card without a charge': `
    select p.id from payments p left join local_gateway_payments g on g.id::text = provider_ref
    where method = 'card' and p.status = 'succeeded' and g.status is distinct from 'succeeded'`,
  'Charged twice for one course': `
    select member_id as id from local_gateway_payments g join enrollments e on e.id = enrollment_id
    where g.status = 'succeeded' group by course_id, member_id having count(*) > 1`,
  'Not activated exactly once': `
    select id from enrollments e where status = 'active' and 1 <>
      (select count(*) from enrollment_history where enrollment_id = e.id and status = 'active')`,
  'Not exactly one confirmation by e-mail': `
    select id from enrollments e where status = 'active' and 1 <>
      (select count(*) from deliveries where key = 'enrolled:' || e.id and channel = 'email')`,
  'Receipt numbers with a gap or a repeat': `
    select institution_id as id from payments left join receipt_counters using (institution_id)
    where status = 'succeeded' and not is_test group by institution_id, last_number
    having (count(distinct receipt_number), max(receipt_number), last_number)
      is distinct from (count(*), count(*), count(*))`,
  'A mark without its history': `
    select submission_id as id from answers left join grade_history using (submission_id, question_id)
    where manual_points is distinct from after`,
  'A score that is not the sum of its marks': `
    select id from submissions join answers on submission_id = id where status <> 'in_progress'
    group by id having round(score_pct::numeric) is distinct from
      case when count(points) = count(*) then round((100 * sum(points) / total_points)::numeric) end`,
};

const UNSETTLED_CHARGES = `
  select g.id from local_gateway_payments g left join payments p on provider_ref = g.id::text
  where g.status = 'succeeded' and p.status is distinct from 'succeeded'`;

export interface Stored {
  facts: Fact[];
  breaches: string[];
  unsettledCharges: string[];
  takings: { institutionId: string; amountMinor: number }[];
  handIns: { id: string; courseId: string; scorePct: number | null }[];
  mailIds: string[];
}

export async function readStored(pool: pg.Pool): Promise<Stored> {
  const idsOf = async (query: string) =>
    (await pool.query<{ id: string }>(query)).rows.map(({ id }) => id);

  const breaches: string[] = [];
  for (const [rule, query] of Object.entries(BREACHES)) {
    breaches.push(...(await idsOf(query)).map((id) => `${rule}: ${id}`));
  }
  const takings = await pool.query<Stored['takings'][number]>(`
    select institution_id as "institutionId", sum(amount_minor)::int as "amountMinor"
    from payments where status = 'succeeded' group by 1`);
  const handIns = await pool.query<Stored['handIns'][number]>(`
    select s.id, course_id as "courseId", score_pct as "scorePct"
    from submissions s join assessments a on a.id = assessment_id where s.status <> 'in_progress'`);
  return {
    facts: (await pool.query<Fact>(FACTS)).rows,
    breaches,
    unsettledCharges: await idsOf(UNSETTLED_CHARGES),
    takings: takings.rows,
    handIns: handIns.rows,
    mailIds: await idsOf(`select id from deliveries where channel = 'email'`),
  };
}

/** Spares the wait for a dead sender's claim to run out, or for the next try of a message. */
export async function makeMessagesDue(pool: pg.Pool): Promise<void> {
  await pool.query('update deliveries set due_at = now() where due_at is not null');
}

/** The provider takes the money, and its event is lost. */
export async function chargeSilently(pool: pg.Pool, providerRef: string): Promise<void> {
  const charge = `update local_gateway_payments set status = 'succeeded' where id = $1`;
  await pool.query(charge, [providerRef]);
}
