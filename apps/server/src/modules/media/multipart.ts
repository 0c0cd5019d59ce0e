import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Busboy, type BusboyInstance } from '@fastify/busboy';
import { endpoints, LIMITS } from '@worthrobe/contract';
import { ApiError } from '../../http/api-error';

const { maxPhotosPerPiece, maxPhotoSizeBytes } = LIMITS;
const { fileFieldName } = endpoints.uploadPhotos;

/**
 * A refused body is still read up to this size, because a phone that is cut off while it sends
 * reports a network failure and not the response.
 */
const MAX_BODY_SIZE_BYTES = (maxPhotosPerPiece + 2) * maxPhotoSizeBytes;

function createSizeError(): ApiError {
  return new ApiError('photo_too_large', `A file exceeds maxPhotoSizeBytes ${maxPhotoSizeBytes}`);
}

function createFormatError(): ApiError {
  const message = `The body must be complete multipart/form-data with files in "${fileFieldName}"`;
  return new ApiError('invalid_request', message);
}

function createParser(request: Request): BusboyInstance {
  try {
    return Busboy({
      headers: { 'content-type': request.headers.get('Content-Type') ?? '' },
      limits: { files: maxPhotosPerPiece, fileSize: maxPhotoSizeBytes, fields: 0 },
    });
  } catch {
    throw createFormatError();
  }
}

async function* readLimitedBody(request: Request): AsyncGenerator<Buffer> {
  let bodySizeBytes = 0;
  for await (const chunk of (request.body ?? []) as AsyncIterable<Uint8Array>) {
    bodySizeBytes += chunk.byteLength;
    if (bodySizeBytes > MAX_BODY_SIZE_BYTES) throw createSizeError();
    yield Buffer.from(chunk.buffer, chunk.byteOffset, chunk.byteLength);
  }
}

/** Streams the request's photos into `directory` and returns their paths in order. */
export async function receiveFiles(request: Request, directory: string): Promise<string[]> {
  if (Number(request.headers.get('Content-Length')) > MAX_BODY_SIZE_BYTES) throw createSizeError();

  const parser = createParser(request);
  const abortController = new AbortController();
  const { signal } = abortController;
  const paths: string[] = [];
  const writes: Promise<void>[] = [];
  const refusals: ApiError[] = [];

  parser.on('filesLimit', () => {
    refusals.push(new ApiError('too_many_photos', `fileCount exceeds ${maxPhotosPerPiece}`));
  });
  parser.on('file', (fieldName, file) => {
    if (fieldName !== fileFieldName) refusals.push(createFormatError());
    // At its size limit the parser truncates a file and reports no error.
    file.on('limit', () => refusals.push(createSizeError()));
    const path = join(directory, String(paths.length));
    paths.push(path);
    writes.push(
      pipeline(file, createWriteStream(path), { signal }).catch((error: unknown) => {
        abortController.abort(error);
      }),
    );
  });

  await pipeline(readLimitedBody(request), parser, { signal }).catch((error: unknown) => {
    abortController.abort(error instanceof ApiError ? error : createFormatError());
  });
  await Promise.all(writes);

  // A failed system call, such as a write to a full disk, is the server's fault.
  const failure: unknown = signal.reason;
  if (failure instanceof ApiError || (failure instanceof Error && 'syscall' in failure))
    throw failure;
  if (refusals[0]) throw refusals[0];
  if (signal.aborted || paths.length === 0) throw createFormatError();
  return paths;
}
