import { createPlainImage, uploadPhotos } from '../support/photo-upload';
import type { AuthorizationCases } from './authorization-case';

export const identificationCases: AuthorizationCases = {
  identifyPhotos: {
    kind: 'owner',
    async buildRequest({ owner }) {
      const photoKeys = await uploadPhotos(owner, [await createPlainImage().jpeg().toBuffer()]);
      return { body: { photoKeys } };
    },
  },
};
