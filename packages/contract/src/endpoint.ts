import type { z } from 'zod';

export const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key';

/** One REST call, defined once for the server, the app and the OpenAPI document. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** OpenAPI syntax, such as `/pieces/{pieceId}`. */
  path: string;
  summary: string;
  access: 'public' | 'user' | 'moderator';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is multipart/form-data, with one or more files under this field name. */
  fileFieldName?: string;
  /** The schema of a JSON response, or the media type of a file response. */
  response: z.ZodType | { mediaType: string };
}

export function defineEndpoint<const Definition extends Endpoint>(
  definition: Definition,
): Definition {
  return definition;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client sends, before defaults and transforms apply. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.input<E[Part]>;
};

/** What a handler receives after validation. */
export type ValidatedRequest<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = z.output<E['response']>;
