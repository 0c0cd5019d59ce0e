import { randomUUID } from 'node:crypto';
import { LIMITS } from '@worthrobe/contract';
import type { FakeHandlers } from '../fake-handlers';
import { FakeApiError } from '../fake-state';

function isJpegOrHeic(bytes: Buffer): boolean {
  return bytes.toString('hex', 0, 3) === 'ffd8ff' || bytes.toString('latin1', 4, 8) === 'ftyp';
}

export const mediaHandlers: FakeHandlers = {
  uploadPhotos({ query }, { state, files }) {
    if (files.length > LIMITS.maxPhotosPerPiece) throw new FakeApiError('too_many_photos');
    const photoKeys = files.map(({ bytes }) => {
      if (bytes.length > LIMITS.maxPhotoSizeBytes) throw new FakeApiError('photo_too_large');
      if (!isJpegOrHeic(bytes)) throw new FakeApiError('unsupported_image');
      const photoKey = query.photoKey ?? randomUUID();
      state.photosByKey.set(photoKey, bytes);
      return photoKey;
    });
    return { photoKeys };
  },
  getPhoto({ params }, { state }) {
    const bytes = state.photosByKey.get(params.photoKey);
    if (bytes === undefined) throw new FakeApiError('not_found');
    return bytes;
  },
};
