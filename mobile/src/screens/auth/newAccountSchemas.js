import * as z from 'zod';
import { acceptInviteSchema } from '../../../../domain/schemas/account.js';
import { name, optional } from '../../../../domain/schemas/fields.js';

// Sign-in takes each of these as optional. The form knows which of them its user must give.
export const shipperAccountSchema = z.object({ name, companyName: name });

export const invitedAccountSchema = z.object({
  inviteCode: acceptInviteSchema.shape.code,
  name,
  companyName: optional(name),
});
