import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { LIMITS } from './limits';
import {
  createRequiredTextSchema,
  emptyResponseSchema,
  idSchema,
  timestampSchema,
} from './primitives';

export const roleSchema = z.enum(['collector', 'moderator']);
export type Role = z.infer<typeof roleSchema>;

export const membershipSchema = z.enum(['free', 'member']);
export type Membership = z.infer<typeof membershipSchema>;

export const appearanceSchema = z.enum(['light', 'dark', 'system']);
export type Appearance = z.infer<typeof appearanceSchema>;

const displayNameSchema = createRequiredTextSchema(
  LIMITS.maxDisplayNameLength,
  'Enter a display name.',
);

/** An IANA name such as `Europe/Berlin`. */
export const timeZoneSchema = z.string().regex(/^[\w+\-/]{1,64}$/);

export const userSchema = z.object({
  id: idSchema,
  authSubject: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  membership: membershipSchema,
  appearance: appearanceSchema,
  timeZone: z.string(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const userChangesSchema = z
  .strictObject({
    displayName: displayNameSchema,
    appearance: appearanceSchema,
    timeZone: timeZoneSchema,
  })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

export const serverInfoSchema = z.object({
  supportEmail: z.string().nullable(),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
});

export const userEndpoints = {
  getServerInfo: defineEndpoint({
    method: 'get',
    path: '/server-info',
    summary: "Get the operator's contact address and legal links",
    access: 'public',
    response: serverInfoSchema,
  }),
  getCurrentUser: defineEndpoint({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    access: 'user',
    response: userSchema,
  }),
  updateCurrentUser: defineEndpoint({
    method: 'patch',
    path: '/me',
    summary: 'Change the display name, appearance or time zone',
    access: 'user',
    body: userChangesSchema,
    response: userSchema,
  }),
  deleteAccount: defineEndpoint({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and all of its data',
    access: 'user',
    response: emptyResponseSchema,
  }),
};
