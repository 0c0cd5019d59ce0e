import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { idSchema } from './primitives';

/** Without `closetId`, an export covers every closet. */
const exportQuerySchema = z.object({ closetId: idSchema.optional() });

export const exportEndpoints = {
  exportPieces: defineEndpoint({
    method: 'get',
    path: '/exports/pieces',
    summary: 'Download the owned, sold and wishlist pieces as CSV',
    access: 'user',
    query: exportQuerySchema,
    response: { mediaType: 'text/csv' },
  }),
  exportInsuranceReport: defineEndpoint({
    method: 'get',
    path: '/exports/insurance-report',
    summary: 'Download a PDF of the owned pieces with their evidence',
    access: 'user',
    query: exportQuerySchema,
    response: { mediaType: 'application/pdf' },
  }),
};
