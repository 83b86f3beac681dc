import * as v from 'valibot';

/** Returns the message of the first rule in `schema` that `value` violates, or null. */
export function findSchemaError(schema: v.GenericSchema, value: unknown): string | null {
  return v.safeParse(schema, value).issues?.[0].message ?? null;
}
