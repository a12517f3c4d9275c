import * as z from 'zod';
import { edgeValues, INHERITED_NAMES, WRONG_TYPES, type Schema } from './odd-values.ts';

/** A valid value, changed in one place. */
interface Variation {
  place: string;
  put: unknown;
  whole: unknown;
  /** Of the right type, so that it may get past the schema. */
  isEdge: boolean;
}

type Fields = Record<string, unknown>;

const EXAMPLE_TEXTS: Record<string, string> = {
  date: '2027-03-10',
  'date-time': '2027-03-10T10:00:00Z',
};

export function describeInput(input: z.ZodType): Schema {
  return z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' });
}

const optionsOf = (schema: Schema): Schema[] => schema.anyOf ?? schema.oneOf ?? [];
const fieldsOf = (schema: Schema) => (schema.properties ?? {}) as Record<string, Schema>;

/** The least that a schema accepts, to stand in for what a valid request leaves out. */
function exampleOf(schema: Schema, ids: string[]): unknown {
  const [option] = optionsOf(schema);
  if (option) return exampleOf(option, ids);
  if (schema.const !== undefined || schema.enum) return schema.const ?? schema.enum?.[0];
  if (schema.prefixItems) return schema.prefixItems.map((item) => exampleOf(item as Schema, ids));
  switch (schema.type) {
    case 'object': {
      const required = Object.entries(fieldsOf(schema)).filter(([name]) =>
        schema.required?.includes(name),
      );
      return Object.fromEntries(required.map(([name, field]) => [name, exampleOf(field, ids)]));
    }
    case 'array':
      return Array<unknown>(schema.minItems ?? 1).fill(exampleOf(schema.items as Schema, ids));
    case 'string':
      if (schema.format === 'uuid') return ids[0];
      return EXAMPLE_TEXTS[schema.format ?? ''] ?? 'a'.repeat(schema.minLength || 1);
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    default:
      return schema.type === 'boolean' ? false : null;
  }
}

/** Whether a value belongs to this option of a union. */
function fits(option: Schema, value: unknown): boolean {
  if (option.type !== 'object') return option.type !== 'array' || Array.isArray(value);
  return Object.entries(fieldsOf(option)).every(
    ([name, field]) => field.const === undefined || field.const === (value as Fields)[name],
  );
}

/** Every way to change `valid` in one place. `ids` are rows that exist, of any kind. */
export function vary(root: Schema, valid: unknown, ids: string[]): Variation[] {
  const found: Variation[] = [];

  function visit(schema: Schema, given: unknown, place: string, wrap: (put: unknown) => unknown) {
    const value = given ?? exampleOf(schema, ids);
    const add = (values: unknown[], isEdge: boolean) =>
      found.push(...values.map((put) => ({ place, put, whole: wrap(put), isEdge })));

    const options = optionsOf(schema);
    for (const option of options) {
      visit(option, value !== null && fits(option, value) ? value : undefined, place, wrap);
    }
    if (options.length > 0) return;
    add(WRONG_TYPES, false);
    add(edgeValues(schema, place, ids), true);

    for (const [index, item] of (schema.prefixItems ?? []).entries()) {
      const tuple = value as unknown[];
      const replace = (put: unknown) => tuple.map((kept, at) => (at === index ? put : kept));
      visit(item as Schema, tuple[index], `${place}[${index}]`, (put) => wrap(replace(put)));
    }

    if (schema.type === 'array' && !schema.prefixItems) {
      const itemSchema = schema.items as Schema;
      const [first = exampleOf(itemSchema, ids), ...rest] = value as unknown[];
      const full = Array<unknown>(Math.min(schema.maxItems ?? Infinity, 20_000)).fill(first);
      add([[], [first, first, ...rest], full], true);
      visit(itemSchema, first, `${place}[0]`, (put) => wrap([put, ...rest]));
    }

    if (schema.type === 'object') {
      const fields = value as Fields;
      const entry = schema.additionalProperties;
      // A record takes any key, and likely those of the fields beside it.
      const keys = [...INHERITED_NAMES, '\0', ids[0], ...Object.keys(fieldsOf(root)).slice(0, 3)];
      const recorded = typeof entry === 'object' ? keys.map((key) => [key, entry] as const) : [];
      add([{}, ...INHERITED_NAMES.map((name) => ({ ...fields, [name]: { a: 1 } }))], true);
      for (const [name = '', field] of [...Object.entries(fieldsOf(schema)), ...recorded]) {
        const own = Object.hasOwn(fields, name) ? fields[name] : undefined;
        visit(field, own, `${place}.${name}`, (put) => wrap({ ...fields, [name]: put }));
      }
    }
  }

  visit(root, valid, 'input', (put) => put);
  return found;
}
