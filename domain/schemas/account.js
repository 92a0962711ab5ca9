import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { parseInviteCode } from '../typed/inviteCode.js';
import { parseSignInCode } from '../typed/signInCode.js';
import { flag, language, name, optional, phone, revision, textUpTo, typed } from './fields.js';

const inviteCode = typed(parseInviteCode);

export const codeRequestSchema = z.object({ phone, language: optional(language) });

export const signInSchema = codeRequestSchema.extend({
  code: typed(parseSignInCode),
  name: optional(name),
  companyName: optional(name),
  inviteCode: optional(inviteCode),
  attemptId: optional(z.string().min(16).max(LIMITS.idempotencyKeyLength)),
});

// Sign-in takes each of these as optional. The app's form knows which of them its user must give.
export const shipperAccountSchema = z.object({ name, companyName: name });
export const invitedAccountSchema = z.object({ inviteCode, name, companyName: optional(name) });

export const newPhoneSchema = signInSchema.pick({ phone: true, code: true });

export const refreshSchema = z.object({ refreshToken: z.string() });

export const profileSchema = z.object({
  name: name.optional(),
  companyName: name.optional(),
  revision,
  language: language.optional(),
  wantsMessages: flag.optional(),
  pushToken: textUpTo(LIMITS.noteLength).nullish(),
});

export const inviteSchema = z.object({
  phone,
  role: z.enum(['staff', 'transporter']),
  name: optional(name),
  canSeePrices: flag.optional(),
});
/** The app has a founder answer this each time. */
export const colleagueInviteSchema = inviteSchema.extend({ canSeePrices: flag });
export const acceptInviteSchema = z.object({ code: inviteCode });

export const accessSchema = z.object({
  canSeePrices: flag.optional(),
  role: z.enum(['director', 'staff']).optional(),
});
