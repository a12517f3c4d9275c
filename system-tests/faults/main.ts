// Breaks a busy server in one way after another, and audits it after each. See docs/faults.md.
import { inspect, parseArgs } from 'node:util';
import { isAxiosError } from 'axios';
import * as z from 'zod';
import { secondsSince } from '../support/waiting.ts';
import { audit, countRepeatedMail } from './audit.ts';
import { killOneOfTwo, killServer } from './kills.ts';
import { fillDisk, loseDatabase, loseMailServer } from './outages.ts';
import { createCluster } from './postgres.ts';
import { setStage, type Plan, type Stage } from './stage.ts';

/** By name. Each gives the figures that it measured. */
type Faults = Record<string, (stage: Stage) => Promise<string[]>>;

const { values } = parseArgs({
  options: { full: { type: 'boolean' }, seed: { type: 'string' }, engine: { type: 'string' } },
});
const options = z
  .object({
    full: z.boolean().default(false),
    seed: z.coerce.number().int().default(1),
    engine: z.enum(['embedded', 'postgres']).optional(),
  })
  .safeParse(values);
if (!options.success) {
  console.error(z.prettifyError(options.error));
  process.exit(1);
}

const cleanUps: (() => Promise<void>)[] = [];
const plan: Plan = {
  seed: options.data.seed,
  isFull: options.data.full,
  atEnd: (cleanUp) => cleanUps.push(cleanUp),
};

async function end(exitCode: number): Promise<never> {
  for (let next = cleanUps.pop(); next; next = cleanUps.pop()) await next().catch(console.error);
  process.exit(exitCode);
}

async function liveThrough(engine: string, stage: Stage, faults: Faults): Promise<void> {
  const all = Object.entries(faults);
  for (const [index, [name, fault]] of all.entries()) {
    try {
      const figures = await fault(stage);
      await audit(stage, { isLast: index === all.length - 1 });
      const heading = `ok  ${engine}: ${name} (at ${secondsSince(0).toFixed(0)} s)`;
      console.log([heading, ...figures].join('\n      '));
    } catch (error) {
      throw new Error(`${engine}: ${name}\n${describe(error)}`);
    }
  }
  const { acknowledged, inDoubt } = stage.ledger.tally();
  const cutOff = stage.traffic.tries.filter(({ outcome }) => outcome === 'cutOff').length;
  console.log(
    `ok  ${engine}: ${acknowledged} writes acknowledged, ${inDoubt} in doubt, ${cutOff} requests ` +
      `cut off; ${countRepeatedMail(stage)} of ${stage.postOffice.mailIds.length} e-mails repeated`,
  );
}

function describe(error: unknown): string {
  if (!isAxiosError(error)) return error instanceof Error ? error.message : String(error);
  return `${error.config?.url}: ${inspect(error.response?.data ?? error.message)}`;
}

const engines = {
  async embedded() {
    await liveThrough('embedded', await setStage(plan), { SIGKILL: killServer });
  },
  async postgres() {
    const cluster = await createCluster();
    plan.atEnd(cluster.remove);
    await cluster.start();
    await liveThrough('postgres', await setStage(plan, cluster), {
      // First, since until something is cut off not one e-mail may come twice.
      'no mail server': loseMailServer,
      'full disk': fillDisk,
      'fast shutdown': (stage) => loseDatabase(stage, cluster, 'fast'),
      'immediate shutdown': (stage) => loseDatabase(stage, cluster, 'immediate'),
      'silent database': (stage) => loseDatabase(stage, cluster, 'frozen'),
      'one of two processes killed': killOneOfTwo,
      SIGKILL: killServer,
    });
  },
};

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void end(1));

console.log(`The ${plan.isFull ? 'full' : 'quick'} form, with --seed ${plan.seed}`);
const chosen = options.data.engine ? [engines[options.data.engine]] : Object.values(engines);
const outcomes = await Promise.allSettled(chosen.map((run) => run()));
const failures = outcomes.filter((outcome) => outcome.status === 'rejected');
for (const { reason } of failures) console.error(`FAILED  ${describe(reason)}`);
await end(failures.length > 0 ? 1 : 0);
