import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { userSchema } from './users';

const MAX_RECEIPT_LENGTH = 20_000;

export const membershipEndpoints = {
  redeemReceipt: defineEndpoint({
    method: 'post',
    path: '/membership/receipts',
    summary: "Verify a store's receipt and start the membership",
    access: 'user',
    body: z.strictObject({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
    response: userSchema,
  }),
};
