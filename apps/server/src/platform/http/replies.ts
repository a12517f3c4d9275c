import * as z from 'zod';

const compiled = new WeakMap<z.ZodType, z.ZodType>();

/** Keeps what the schema names. Each is compiled at its first use, which start-up need not wait for. */
export function shapeReply(schema: z.ZodType, result: unknown): unknown {
  const parser = compiled.get(schema) ?? z.compile(schema);
  compiled.set(schema, parser);
  return parser.parse(result);
}
