import { z } from 'zod';
import { defineRoute } from './route';

/** What the terms and the privacy policy say of whoever runs this server. Each is there only if it is set. */
export const Operator = z
  .object({
    name: z.string(),
    registration: z.string(),
    address: z.string(),
    contact: z.string(),
    privacyOfficer: z.string(),
    modelRecipient: z.string(),
    otherRecipients: z.string(),
  })
  .partial();
export type Operator = z.infer<typeof Operator>;

export const getOperator = defineRoute({
  method: 'GET',
  path: '/operator',
  access: 'public',
  reply: Operator,
});
