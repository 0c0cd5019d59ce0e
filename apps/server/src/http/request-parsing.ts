import type { z } from 'zod';
import { ApiError } from './api-error';

const MAX_REPORTED_FIELD_COUNT = 20;

export function parseRequestPart<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const fields = result.error.issues
    .slice(0, MAX_REPORTED_FIELD_COUNT)
    .map((issue) => ({ path: issue.path.join('.'), message: issue.message }));
  throw new ApiError('invalid_request', 'The request does not match its schema', { fields });
}

function assertBodySize(bodySizeBytes: number, maxBodySizeBytes: number): void {
  if (bodySizeBytes > maxBodySizeBytes) {
    throw new ApiError(
      'payload_too_large',
      `The body exceeds maxBodySizeBytes ${maxBodySizeBytes}`,
    );
  }
}

export async function readJsonBody(request: Request, maxBodySizeBytes: number): Promise<unknown> {
  assertBodySize(Number(request.headers.get('Content-Length')), maxBodySizeBytes);

  const chunks: Uint8Array[] = [];
  let bodySizeBytes = 0;
  for await (const chunk of (request.body ?? []) as AsyncIterable<Uint8Array>) {
    bodySizeBytes += chunk.byteLength;
    assertBodySize(bodySizeBytes, maxBodySizeBytes);
    chunks.push(chunk);
  }

  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(Buffer.concat(chunks)));
  } catch {
    throw new ApiError('invalid_request', 'The body is not valid UTF-8 JSON');
  }
}
