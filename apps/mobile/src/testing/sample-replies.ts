import { contract } from '@lectern/core/contract';
import {
  isByAudience,
  isStaff,
  paramNames,
  type Role,
  type Route,
} from '@lectern/core/contract/route';
import type * as z from 'zod';
import { minutesFromNow } from './courses';
import { serve } from './fake-server';

export const SAMPLE_ID = '11111111-1111-4111-8111-111111111111';

/** Fields that the contract calls strings, and whose form the screens rely on. */
const FORMED: [field: RegExp, value: unknown][] = [
  [/^id$|Ids?$/, SAMPLE_ID],
  [/^nextCursor$/, null],
  [/^currency$/, 'EUR'],
  [/^timeZone$/, 'Europe/Berlin'],
  [/Color$/, '#1E3A8A'],
  [/url$/i, 'https://example.org/sample'],
  [/^(days?|from|to)$|On$/, '2027-03-01'],
];

/** The states in which there is most to show. */
const PREFERRED = ['published', 'active', 'open', 'submitted'];

/** A value that fills the schema, with one item in each list and no nulls. Its times are soon. */
function sampleOf(schema: z.ZodType, field: string): unknown {
  if (schema.meta()?.format === 'date-time') return minutesFromNow(5);
  const { def } = (schema as z.core.$ZodTypes)._zod;
  const inner = (part: unknown, name = field) => sampleOf(part as z.ZodType, name);
  switch (def.type) {
    case 'object': {
      const fields = Object.entries(def.shape).map(([name, part]) => [name, inner(part, name)]);
      // A syllabus lists these beside its sessions, so they need ids of their own.
      const ownId = ['materials', 'assessments'].includes(field) && { id: field };
      return { ...Object.fromEntries(fields), ...ownId };
    }
    case 'array':
      return [inner(def.element)];
    case 'nullable':
    case 'optional':
    case 'default':
      return inner(def.innerType);
    case 'union':
      return inner(def.options[0]);
    case 'pipe':
      return inner(def.in);
    case 'enum': {
      const values = Object.values(def.entries);
      return PREFERRED.find((value) => values.includes(value)) ?? values[0];
    }
    case 'literal':
      return def.values[0];
    case 'record':
      return {};
    case 'boolean':
      return false;
    case 'number':
      return 1;
    case 'string': {
      const formed = FORMED.find(([pattern]) => pattern.test(field));
      return formed ? formed[1] : `Sample ${field}`;
    }
    default:
      throw new Error(`There is no sample of a ${def.type}, which ${field} is.`);
  }
}

function sampleReply({ output }: Route, role: Role): unknown {
  if (!output) return undefined;
  const audience = isStaff(role) ? 'staff' : 'participant';
  return sampleOf(isByAudience(output) ? output[audience] : output, 'reply');
}

/** Serves every route of the contract. `answer` is given a function that makes the route's sample. */
export function serveSamples(role: Role, answer: (sample: () => unknown) => unknown) {
  const routes = Object.values(contract).flatMap((feature) => Object.values<Route>(feature));
  // The last served wins, and `/courses/mine` must win over `/courses/:id`.
  routes.sort((one, other) => paramNames(other).length - paramNames(one).length);
  for (const route of routes) serve(route, () => answer(() => sampleReply(route, role)));
}
