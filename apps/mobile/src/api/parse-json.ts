import type { z } from 'zod';

/** Undefined when `text` is missing, is not JSON or does not match `schema`. */
export function parseJson<Schema extends z.ZodType>(
  text: string | null | undefined,
  schema: Schema,
): z.output<Schema> | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
