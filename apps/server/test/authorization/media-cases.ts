import type { AuthorizationCases } from './authorization-case';

export const mediaCases: AuthorizationCases = {
  uploadPhotos: { kind: 'caller-only' },
};
