import { z } from 'zod';
import { closetParamsSchema } from './closets';
import { reasonBodySchema } from './discover';
import { defineEndpoint } from './endpoint';
import { emptyResponseSchema, idSchema, nextCursorSchema, timestampSchema } from './primitives';

/** It names no reporter. */
export const reportedClosetSchema = z.object({
  closetId: idSchema,
  ownerDisplayName: z.string(),
  /** False when the owner has made it private or a moderator has hidden it. */
  isVisible: z.boolean(),
  hiddenReason: z.string().nullable(),
  openReportCount: z.int(),
  /** The newest open reports. */
  reports: z.array(z.object({ id: idSchema, reason: z.string(), createdAt: timestampSchema })),
});
export type ReportedCloset = z.infer<typeof reportedClosetSchema>;

export const closetModerationEndpoints = {
  listReportedClosets: defineEndpoint({
    method: 'get',
    path: '/moderation/closets',
    summary: 'List the closets with open reports, longest waiting first, or the hidden closets',
    access: 'moderator',
    query: z.object({
      state: z.enum(['reported', 'hidden']),
      cursor: z
        .string()
        .regex(/^\d{1,9}$/)
        .optional(),
    }),
    response: z.object({
      closets: z.array(reportedClosetSchema),
      totalCount: z.int(),
      nextCursor: nextCursorSchema,
    }),
  }),
  hideCloset: defineEndpoint({
    method: 'post',
    path: '/moderation/closets/{closetId}/hide',
    summary: 'Hide a public or reported closet and resolve its reports; its owner sees the reason',
    access: 'moderator',
    params: closetParamsSchema,
    body: reasonBodySchema,
    response: emptyResponseSchema,
  }),
  unhideCloset: defineEndpoint({
    method: 'post',
    path: '/moderation/closets/{closetId}/unhide',
    summary: "Return a hidden closet to its owner's visibility setting",
    access: 'moderator',
    params: closetParamsSchema,
    response: emptyResponseSchema,
  }),
  dismissReports: defineEndpoint({
    method: 'post',
    path: '/moderation/closets/{closetId}/dismiss',
    summary: "Resolve a closet's open reports and leave the closet as it is",
    access: 'moderator',
    params: closetParamsSchema,
    response: emptyResponseSchema,
  }),
};
